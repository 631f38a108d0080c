title: بليلة الحمص
aliases: [بليلة شامية, حمص بالكمون, حمص مسلوق, Balila]
about: حمص ساخن بالكمون، يبيعه أصحاب العربات في شتاء الشام.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 12}
picture: beans yellow
steps:
- do: نغلي الحمص في الماء 12 دقيقة.
  add: [cooked-chickpea 600 g, water 2 cup]
  timer: 12
  skill: [simmer]
  cue: يطرى جدًا.
- do: ندق الثوم مع الملح والكمون.
  add: [garlic 2, salt 0.75 tsp, cumin 2 tsp]
  skill: [pound]
- do: نقلّب الحمص وقليلًا من مائه مع الثوم وعصير الليمون وزيت الزيتون.
  add: [lemon-juice 3 tbsp, olive-oil 4 tbsp]
