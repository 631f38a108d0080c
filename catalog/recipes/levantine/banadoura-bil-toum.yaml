title: بندورة بالثوم والسماق
aliases: [بندورة متومة, بندورة جبلية بالثوم, Tomatoes with Garlic and Sumac]
about: مازة مطاعم الجبل اللبناني، شرائح سميكة من البندورة الجبلية الكبيرة.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad red disc
steps:
- do: نقطّع الطماطم شرائح سميكة ونصفّها في صحن.
  add: [tomato 700 g (كبيرة ناضجة)]
  skill: [chop]
- do: ندق الثوم مع الملح حتى ينعم، ونخلطه بزيت الزيتون.
  add: [garlic 3, salt 0.5 tsp, olive-oil 4 tbsp]
  skill: [pound]
- do: ندهن الشرائح بالخليط، ونرشّ السماق وأوراق النعناع.
  add: [sumac 2 tsp, mint 0.25]
