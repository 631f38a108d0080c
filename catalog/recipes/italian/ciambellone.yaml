title: تشامبيلوني كيكة الفطور
aliases: [كيكة الزبادي, كيكة دانون, كيكة إيطالية بالليمون والزبادي, Ciambellone]
about: كعكة حلقية تبقى على طاولة المطبخ الإيطالي لتُغمس في قهوة الصباح.
course: breakfast
serves: 10
minutes: {prep: 15, cook: 45}
equipment: [فرن, قالب حلقي 24 سم]
picture: cake golden ring
steps:
- do: نخفق البيض والسكر وبشر الليمون حتى يفتح اللون.
  add: [egg 3, sugar 200 g, lemon-zest 1 tbsp]
  skill: [whisk]
- do: نضيف الزيت والزبادي، ثم الدقيق والبيكنج باودر، ونخلط حتى يختفي الدقيق.
  add: [sunflower-oil 130 ml, yogurt 250 g or soy-yogurt, flour 300 g or gluten-free-flour, baking-powder 3 tsp or gluten-free-baking-powder]
  skill: [mix-batter]
- do: نصب الخليط في قالب مدهون بالزيت، ونخبزه في فرن مسخّن مسبقًا على 175 درجة 42 دقيقة.
  add: [sunflower-oil 2 tsp]
  timer: 42
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: نقلبها حين تفتر ونرشها بسكر البودرة.
  add: [powdered-sugar 1 tbsp optional]
