title: آم بانا
aliases: [شراب المانجو الأخضر, Aam Panna]
about: شراب من المانجو الأخضر المسلوق، يُصنع في أول الصيف قبل نضج الثمار.
course: drink
serves: 6
minutes: {prep: 15, cook: 25}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نسلق المانجو الأخضر صحيحًا في ماء يغمره 25 دقيقة.
  add: [green-mango 450 g]
  timer: 25
  skill: [boil]
  cue: يبهت قشره ويلين لبه.
- do: نبرّده ونستخرج لبه، ونطحنه مع السكر والنعناع والكمون والملح الأسود.
  add: [sugar 150 g, mint 15 g, cumin 1 tsp, black-salt 1 tsp]
  skill: [blend]
- do: نخففه بالماء البارد ونقدمه مع الثلج.
  add: [water 1.1 l, ice 12]
