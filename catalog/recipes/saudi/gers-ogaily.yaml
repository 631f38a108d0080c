title: قرص عقيلي
aliases: [گرص عگيلي, كيكة الزعفران والهيل, Gers Ogaily]
about: كعكة الكويت بالزعفران والهيل، تُنسب إلى تجار العقيلات.
course: sweet
serves: 8
minutes: {prep: 20, cook: 35, wait: 10}
equipment: [فرن, خفاقة]
picture: cake yellow ring
steps:
- do: ننقع الزعفران في الحليب الدافئ وماء الورد 10 دقائق.
  add: [saffron pinch, milk 180 ml or oat-milk, rose-water 1 tbsp]
  wait: 10
- do: نخفق البيض والسكر حتى يبيض ويتضاعف، ثم نضيف الزيت والحليب.
  add: [egg 4, sugar 200 g, vegetable-oil 120 ml]
  skill: [whisk]
- do: نقلب فيه الدقيق والبيكنج باودر والهيل برفق.
  add: [flour 250 g, baking-powder 2 tsp, ground-cardamom 2 tsp]
  skill: [fold]
- do: نصبه في قالب مدهون بالزيت مرشوش بالسمسم، ونخبزه في فرن مسخَّن إلى 175 درجة 35 دقيقة.
  add: [vegetable-oil 2 tsp, sesame 2 tbsp optional]
  timer: 35
  skill: [bake]
  cue: يخرج العود جافًا.
