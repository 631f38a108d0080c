title: رز على دجاج
aliases: [رز عدجاج, أرز بالحشوة والدجاج, Riz a Djej]
about: أرز العزائم اللبناني، يُطبخ باللحم المفروم والقرفة ويُغطى بالدجاج والمكسرات.
course: main
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 85}
picture: rice-platter brown
steps:
- do: نسلق الدجاج في الماء مع البصل والغار والملح في قدر مغطاة على نار هادئة 45 دقيقة، ثم نفتته قطعًا كبيرة.
  add: [chicken 1.4 kg, water 1.75 l, onion 1, bay-leaf 2, salt 1.5 tsp]
  timer: 45
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نحمّر اللحم في السمن مع البهارات والملح 8 دقائق.
  add: [minced-beef 300 g, ghee 2 tbsp or vegetable-oil, allspice 1.5 tsp, cinnamon 1 tsp, salt 1 tsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الأرز المغسول ومن ماء السلق ما يعلوه بعرض إصبع، ونطهوه مغطى على نار هادئة 20 دقيقة.
  add: [rice 500 g]
  timer: 20
  skill: [absorb-rice]
  cue: يجف السائل وتنضج الحبة.
- do: نحمّص اللوز والصنوبر 3 دقائق، وننثرهما مع الدجاج فوق الأرز.
  add: [almond 50 g optional, pine-nut 30 g optional]
  timer: 3
  skill: [toast]
  cue: يصيران ذهبيين.
