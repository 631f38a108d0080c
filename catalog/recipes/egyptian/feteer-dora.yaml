title: فطير الذرة الفلاحي
aliases: [فطيرة درة, Egyptian Corn Feteer]
about: فطيرة ريفية هشة من دقيق الذرة والقشطة، لا تحتاج فردًا ولا تخميرًا.
course: bread
serves: 6
minutes: {prep: 12, cook: 35}
equipment: [فرن, صينية]
picture: pie yellow
steps:
- do: نبسّ دقيق الذرة والدقيق والبيكنج باودر والملح بالسمن والقشطة.
  add: [cornmeal 300 g (ناعم), flour 80 g or gluten-free-flour, baking-powder 2 tsp, salt 1 tsp, ghee 70 g, qishta 100 g]
  skill: [rub-in]
- do: نضيف البيض والحليب الدافئ ونقلّب حتى يصير عجينًا لينًا.
  add: [egg 1, milk 300 ml]
  skill: [mix-batter]
- do: نسوّيه في صينية مدهونة بالسمن، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 35 دقيقة.
  add: [ghee 1 tbsp]
  timer: 35
  skill: [bake]
  cue: يتحمر وجهه ويتشقق.
