title: قدسية
aliases: [حمص وفول, Qudsiyeh]
about: صحن مطاعم عمّان المنسوب إلى القدس، فول في وسط حمص وفوقهما تتبيلة حارة.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 8}
equipment: [محضّرة طعام]
picture: dip brown
steps:
- do: نطحن الحمص مع الطحينة وعصير الليمون والملح والماء حتى ينعم.
  add: [cooked-chickpea 400 g, tahini 80 g or sunflower-seed-butter, lemon-juice 3 tbsp, salt 0.5 tsp, water 4 tbsp]
  skill: [blend]
- do: نسخّن الفول بمائه مع الكمون 8 دقائق ونهرسه خشنًا.
  add: [cooked-fava-bean 400 g, cumin 1 tsp]
  timer: 8
  skill: [simmer, mash]
  cue: يثخن.
- do: ندق الثوم والفلفل الحار ونخلطهما بعصير الليمون.
  add: [garlic 2, green-chili 1, lemon-juice 2 tbsp]
  skill: [pound]
- do: نفرد الحمص ونضع الفول في وسطه، ثم التتبيلة وزيت الزيتون.
  add: [olive-oil 4 tbsp]
