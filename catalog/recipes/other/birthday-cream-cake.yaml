title: تورتة الكريمة والفواكه
aliases: [تورتة, تورتة عيد ميلاد, كيكة عيد ميلاد, تورتة الفواكه, قالب كاتو, جاتوه بالكريمة, Birthday Cream Cake]
about: تورتة المناسبات في البيت، طبقتان مسقيّتان بالعصير بينهما كريمة وفاكهة.
course: sweet
labels: [kids, guests]
serves: 12
minutes: {prep: 45, cook: 30, wait: 240}
equipment: [فرن, مضرب كهربائي, قالب دائري 24 سم]
picture: cake white
steps:
- do: نخفق البيض والسكر والفانيليا بأعلى سرعة 8 دقائق.
  group: للقاعدة
  add: [egg 5, sugar 150 g, vanilla 2 tsp]
  wait: 8
  cue: يتضاعف حجمه ثلاث مرات وينزل من المضرب شريطًا.
- do: نطوي فيه الدقيق والبيكنج باودر منخولين، ثم الزيت.
  add: [flour 150 g or gluten-free-flour, baking-powder 1 tsp or gluten-free-baking-powder, vegetable-oil 2 tbsp]
  skill: [fold]
- do: نصبّه في القالب المبطّن بورق زبدة، ونخبزه في فرن مسخّن على 175 درجة 30 دقيقة.
  add: [baking-paper]
  timer: 30
  skill: [bake]
  cue: يعود سطحه إذا ضُغط بالإصبع.
- do: نبرّده على شبك ساعة، ثم نشقّه طبقتين ونسقيهما بعصير الأناناس.
  group: للحشو والتزيين
  add: [pineapple-juice 150 ml or orange-juice]
  wait: 60
- do: نخفق الكريمة والسكر البودرة حتى تقف قممها.
  add: [whipping-cream 600 ml or coconut-cream (كثيفة وباردة جدًا), powdered-sugar 70 g]
  skill: [whip-cream]
- do: نمدّ ثلثها على الطبقة الأولى وننثر الخوخ، ثم نضع الثانية ونكسو التورتة بالباقي.
  add: [canned-peach 250 g (مصفّى ومقطع)]
  skill: [layer]
- do: نضعها في الثلاجة 3 ساعات، ونرتّب عليها الفراولة والكيوي قبيل التقديم.
  add: [strawberry 200 g, kiwi 2 optional]
  wait: 180
