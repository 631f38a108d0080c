title: لدو دقيق الحمص
aliases: [لدو هندي, بيسن لادو, Besan Laddu]
about: كرات تذوب في الفم، طعمها كله من الصبر على تحميص دقيق الحمص.
course: sweet
serves: 8
minutes: {prep: 15, cook: 25, wait: 25}
picture: sweet-bites golden ball
steps:
- do: نقلّب دقيق الحمص في السمن على نار هادئة 25 دقيقة دون توقف.
  add: [chickpea-flour 250 g, ghee 125 g or coconut-oil 110 g]
  timer: 25
  skill: [toast]
  cue: يرتخي ويصير ذهبيًا غامقًا زكي الرائحة.
- do: ننقله إلى وعاء ونتركه 25 دقيقة حتى يفتر.
  wait: 25
- do: نخلطه بالسكر البودرة والهيل، ونضغطه كرات نزينها بالفستق.
  add: [powdered-sugar 150 g, ground-cardamom 0.75 tsp, pistachio 15 g optional]
  skill: [shape-balls]
