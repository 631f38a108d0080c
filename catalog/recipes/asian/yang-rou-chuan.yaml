title: كباب أويغوري بالكمون
aliases: [كاواب, أسياخ شينجيانغ, Xinjiang Lamb Skewers]
about: أسياخ صغيرة يتناوب فيها اللحم والشحم، وتُرش بالكمون وهي على الجمر.
course: main
serves: 4
minutes: {prep: 25, cook: 10, wait: 60}
equipment: [شواية, أسياخ]
picture: skewers brown
steps:
- do: نخلط لحم الغنم بالبصل والملح ونبرّده ساعة.
  add: [lamb-shoulder 700 g (مكعبات صغيرة بلا عظم), onion 1 (شرائح), salt 1.25 tsp]
  wait: 60
  skill: [marinate]
- do: ندق الكمون خشنًا مع الفلفل المجروش.
  add: [cumin-seed 2 tbsp, chili-flakes 2 tsp]
  skill: [pound]
- do: نشك اللحم دون البصل، وبين قطعه شيء من اللية.
  add: [tail-fat 100 g]
  skill: [skewer]
- do: نشويه على جمر قوي 8 دقائق، ونرش البهارات كلما قلبناه.
  timer: 8
  skill: [grill]
  cue: يتقرمش الشحم ويتحمر اللحم.
