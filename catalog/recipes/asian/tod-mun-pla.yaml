title: أقراص السمك التايلندية
aliases: [تود مان بلا, كفتة سمك تايلندية, Thai Fish Cakes]
about: أقراص مطاطية بلا بقسماط، يُضرب عجينها باردًا حتى يلزج.
course: side
serves: 4
minutes: {prep: 20, cook: 10}
equipment: [محضرة طعام]
picture: fritters orange disc
steps:
- do: نطحن السمك باردًا مع معجون الكاري الأحمر والبيض والسكر وصلصة السمك حتى يلزج.
  add: [white-fish-fillet 450 g, red-curry-paste 2.5 tbsp, egg 1 or tapioca-starch 2 tbsp, sugar 1 tsp, fish-sauce 2 tsp]
  skill: [blend]
- do: نضيف اللوبيا الطويلة وورق الليمون، ونشكله أقراصًا رقيقة بيد مبللة.
  add: [long-bean 60 g (حلقات رفيعة), lime-leaf 5 (خيوط)]
- do: نقليها في الزيت على 175 درجة دقيقتين لكل وجه.
  add: [vegetable-oil (للقلي)]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتتحمر.
