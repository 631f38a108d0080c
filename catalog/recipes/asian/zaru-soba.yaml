title: سوبا باردة
aliases: [زارو سوبا, Zaru Soba]
about: نودلز الحنطة السوداء تُقدم صيفًا على حصيرة وتُغمس لقمة لقمة.
course: main
serves: 2
minutes: {prep: 8, cook: 8, wait: 30}
picture: noodles brown
steps:
- do: نغلي الداشي وصلصة الصويا والسكر دقيقتين.
  add: [dashi 200 ml or vegetable-stock, soy-sauce 3 tbsp or coconut-aminos, sugar 1 tbsp]
  timer: 2
  cue: يذوب السكر.
- do: نبرّد الصلصة في الثلاجة 30 دقيقة.
  wait: 30
- do: نسلق السوبا في ماء غير مملح 5 دقائق، ونفركها تحت ماء بارد ونصفيها.
  add: [soba 200 g]
  timer: 5
  skill: [boil-pasta]
  cue: تلين حتى قلبها.
- do: ننثر عليها النوري، ونقدم الصلصة في أكواب مع البصل الأخضر والواسابي.
  add: [nori 1 optional (خيوط), green-onion 1, wasabi 0.5 tsp optional]
