title: سلطان إبراهيم مقلي
aliases: [سمك مقلي لبناني, Fried Red Mullet]
about: سمك أحمر صغير يُقلى كاملًا في مطاعم الساحل، ويُقلى الخبز في زيته.
course: main
serves: 4
minutes: {prep: 20, cook: 18, wait: 20}
picture: whole-fish golden
steps:
- do: ننظف السمك ونقشّر حراشفه، ونفركه بالملح والكمون ونتركه في الثلاجة 20 دقيقة.
  add: [red-mullet 1 kg, salt 1.5 tsp, cumin 1 tsp]
  wait: 20
  skill: [clean-seafood]
- do: نجففه ونغلّفه بالدقيق وننفضه.
  add: [flour 80 g or rice-flour]
- do: نقليه على دفعات في زيت حرارته 180 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: يتقرمش ويبيضّ داخله حتى الحسك.
- do: نقلي مثلثات الخبز دقيقة، ونقدّمها معه ومع الليمون.
  add: [pita 2 optional, lemon 2]
  timer: 1
  cue: يصير الخبز ذهبيًا.
