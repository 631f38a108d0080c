title: كالغوكسو
aliases: [شوربة النودلز الكورية بالدجاج, Kalguksu]
about: معناها نودلز السكين، وتُسلق في مرقها فيثخن من دقيقها.
course: soup
serves: 4
minutes: {prep: 40, cook: 50, wait: 40}
picture: noodle-soup cream
steps:
- do: نعجن الدقيق والماء والملح عجينة قاسية ونريحها 40 دقيقة.
  add: [flour 320 g, water 160 ml, salt 0.5 tsp]
  wait: 40
  skill: [knead]
- do: نسلق الدجاج في الماء مع البصل والثوم والملح مغطى على نار هادئة 40 دقيقة، ثم نصفي المرق ونفتت اللحم.
  add: [chicken-pieces 700 g, water 2.2 l, onion 1, garlic 8, salt 2 tsp]
  timer: 40
  cue: ينفصل عن العظم.
- do: نفرد العجين بسمك 2 مم ونعفّره بالدقيق، ونطويه ونقطعه شرائط رفيعة.
  add: [flour 30 g]
  skill: [fresh-pasta]
- do: نغليها في المرق مع الكوسا 6 دقائق، ونغرفها وفوقها الدجاج والبصل الأخضر.
  add: [zucchini 1 (عيدان), green-onion 2]
  timer: 6
  cue: تطفو الشرائط وتشف.
