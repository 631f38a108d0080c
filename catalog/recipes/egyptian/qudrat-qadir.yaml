title: كيكة قدرة قادر
aliases: [قدرة قادر, كيكة الكريم كراميل, كيك فلان, شوكو فلان, Chocoflan]
about: كيكة كاكاو يعلوها كريم كراميل، تُخبز طبقتاها في قالب واحد ولا تختلطان.
course: sweet
labels: [guests]
serves: 10
minutes: {prep: 25, cook: 68, wait: 300}
equipment: [فرن, خلاط, قالب عميق ثابت القاعدة 24 سم]
picture: cake brown
steps:
- do: نذيب السكر في مقلاة على نار متوسطة 8 دقائق مع هزّها، ونصبّه بحذر في قاع القالب ليجمد.
  group: للكراميل
  add: [sugar 150 g]
  timer: 8
  skill: [caramel]
  cue: يصير سائلًا كهرمانيًا.
- do: نضرب البيض والحليب والسكر والفانيليا في الخلاط، ونصفّيها فوق الكراميل.
  group: للطبقة البيضاء
  add: [egg 4, milk 550 ml, sugar 90 g, vanilla 2 tsp]
  skill: [blend]
- do: نخفق البيض والسكر والزيت والحليب، ثم الدقيق والكاكاو والبيكنج باودر، ونوزع الخليط بالملعقة في القالب فيطفو.
  group: للكيكة
  add: [egg 2, sugar 120 g, vegetable-oil 90 ml, milk 110 ml, flour 130 g or gluten-free-flour, cocoa 25 g, baking-powder 1.5 tsp or gluten-free-baking-powder]
  skill: [mix-batter]
- do: نضع القالب في صينية فيها ماء ساخن إلى منتصفه، ونخبزه في فرن مسخّن على 175 درجة 60 دقيقة.
  timer: 60
  skill: [water-bath, bake]
  cue: يثبت الوجه، ويخرج العود بلا سائل إذا غُرز حتى القاع.
- do: نتركه يبرد خارج الماء ساعة.
  wait: 60
- do: نبرّده في الثلاجة 4 ساعات، ثم نحرّر حوافه ونقلبه في طبق له حافة.
  wait: 240
