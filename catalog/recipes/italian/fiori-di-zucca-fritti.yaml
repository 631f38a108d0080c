title: زهر الكوسا المقلي بالجبن
aliases: [ورد الكوسا المحشي, Fiori di Zucca Fritti]
about: تقدمه مطاعم البيتزا في روما قبل الطعام في أول الصيف.
course: side
serves: 4
minutes: {prep: 20, cook: 12}
picture: fritters golden finger
steps:
- do: ننزع مدقة كل زهرة برفق، ونحشوها بالموزاريلا والأنشوجة ونبرم طرفها.
  add: [zucchini-flower 12, mozzarella 140 g (أصابع), anchovy 6 optional]
  skill: [stuff]
- do: نخلط الدقيق والملح بالماء الفوار خلطًا سريعًا.
  add: [flour 120 g or rice-flour, salt 0.25 tsp, sparkling-water 190 ml (مثلج)]
  skill: [mix-batter]
- do: نغمس الزهر في الخليط ونقليه في زيت غزير حرارته 175 درجة 3 دقائق.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: يصير ذهبيًا مقرمشًا.
