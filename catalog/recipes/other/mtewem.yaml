title: مثوم جزائري
aliases: [مثوم, متوم, Mtewem]
about: كريات لحم سُمّيت بثومها الكثير، تُطبخ مع الحمص وتُزيّن باللوز.
course: main
serves: 5
minutes: {prep: 25, cook: 85}
picture: meatballs red
steps:
- do: ندق الثوم مع الكمون والبابريكا والملح.
  add: [garlic 10, cumin 1 tbsp, paprika 2 tsp, salt 1.75 tsp]
  skill: [pound]
- do: نقلّب قطع اللحم في الزيت مع نصف الثوم، ونضيف معجون الطماطم والماء ونغطيها على نار هادئة 60 دقيقة.
  add: [lamb 400 g, vegetable-oil 3 tbsp, tomato-paste 1 tbsp, water 900 ml]
  timer: 60
  skill: [stew]
  cue: يلين اللحم.
- do: نخلط اللحم المفروم بباقي الثوم ونكوّره صغيرًا.
  add: [minced-beef 400 g]
  skill: [shape-balls]
- do: نضيف الكريات والحمص ونطبخها 22 دقيقة، ثم ننثر اللوز.
  add: [cooked-chickpea 240 g, almond 40 g (محمص) optional]
  timer: 22
  cue: يثقل المرق ولا أثر للون الوردي في الكريات.
