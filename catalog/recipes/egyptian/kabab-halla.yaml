title: كباب حلة
aliases: [لحمة بالبصل, كباب حله, طاجن لحمة بالبصل, Kabab Halla]
about: لحم يُطبخ مع ما يقارب وزنه بصلًا حتى يذوب البصل صلصة بنية.
course: main
labels: [classic, eid, guests]
serves: 4
minutes: {prep: 15, cook: 115}
picture: stew brown
steps:
- do: نحمّر اللحم في السمن على نار عالية 10 دقائق.
  add: [stewing-beef 800 g, ghee 2 tbsp or vegetable-oil]
  timer: 10
  skill: [brown]
  cue: يصير بنيًا من كل جانب.
- do: نضيف البصل والهيل وورق الغار، ونقلّب على نار متوسطة 15 دقيقة.
  add: [onion 5 (شرائح), cardamom 4, bay-leaf 2]
  timer: 15
  cue: يذبل البصل ويصير ذهبيًا.
- do: نضيف الماء الساخن والملح والبهارات، ونغطيه على نار هادئة 80 دقيقة.
  add: [water 2 cup, salt 1.5 tsp, black-pepper 1 tsp, nutmeg 0.25 tsp]
  timer: 80
  skill: [stew]
  cue: يُقطع اللحم بالملعقة.
- do: نكشف القدر ونتركه يغلي 8 دقائق.
  timer: 8
  skill: [reduce]
  cue: تثخن الصلصة وتلمع.
