title: شوربة تشوتشفارا
aliases: [جوجورة, ششبرك أوزبكي, Chuchvara]
about: عجائن أوزبكية دقيقة تُسلق في المرق، وصغرها دليل مهارة صانعتها.
course: soup
serves: 5
minutes: {prep: 70, cook: 22, wait: 30}
picture: noodle-soup orange crescent
steps:
- do: نعجن الدقيق والبيض والماء والملح ونريح العجين 30 دقيقة.
  add: [flour 260 g, egg 1 or water 40 ml, water 80 ml, salt 0.5 tsp]
  wait: 30
  skill: [knead]
- do: نخلط اللحم المفروم والبصل والكمون والملح.
  add: [minced-lamb 280 g, onion 1 (مفروم ناعمًا), cumin 0.5 tsp, salt 0.5 tsp]
- do: نفرد العجين رقيقًا ونقطعه مربعات ضلعها 4 سم، ونحشوها ونطويها مثلثات ونلصق طرفيها حول الخنصر.
  skill: [roll-dough, pleat-dumplings]
- do: نغلي مرق اللحم مع الطماطم والجزر والملح 15 دقيقة.
  add: [meat-stock 1.7 l, tomato 2 (مبشورة), carrot 1 (مكعبات), salt 1 tsp]
  timer: 15
  cue: يلين الجزر.
- do: نسقط العجائن 7 دقائق، ونقدمها بالشبت.
  add: [dill 0.25]
  timer: 7
  cue: تطفو والحشو ناضج من الداخل.
