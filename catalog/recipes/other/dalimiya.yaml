title: دليمية
aliases: [الدليمية, دليمية أنبارية, Dulaimiya]
about: وليمة الأنبار المنسوبة إلى قبيلة الدليم، ثريد فوقه تمن وفوقهما قطع لحم كبيرة.
course: main
serves: 8
minutes: {prep: 25, cook: 155}
picture: rice-platter cream
steps:
- do: نغلي اللحم في الماء وننزع رغوته، ونضيف اللومي والهيل والكركم ونغطيه على نار هادئة 110 دقائق.
  add: [bone-in-lamb 2 kg, water 3 l, dried-lime 3, cardamom 8, turmeric 1 tsp]
  timer: 110
  skill: [skim, simmer]
  cue: يلين اللحم تمامًا.
- do: نضيف البصل والحمص والملح ونكمل 20 دقيقة.
  add: [onion 4 (شرائح), cooked-chickpea 400 g, salt 3 tsp]
  timer: 20
  cue: يذبل البصل في المرق.
- do: نطبخ الأرز المغسول في الماء المغلي مع السمن والملح مغطى على نار هادئة 20 دقيقة.
  add: [basmati-rice 3 cup, water 4.5 cup, ghee 4 tbsp or vegetable-oil, salt 2 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
- do: نقطّع الخبز في صينية ونشبعه بالمرق، ونغطيه بالأرز ثم البصل والحمص واللحم.
  add: [tannour-bread 4 or gluten-free-bread 10]
