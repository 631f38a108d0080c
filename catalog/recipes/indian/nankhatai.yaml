title: نان خطائي
aliases: [نانختاي, غريبة هندية, Nankhatai]
about: بسكويت هش بالسمن والهيل، نشأ في مخابز مدينة سورات.
course: sweet
serves: 8
minutes: {prep: 20, cook: 17, wait: 20}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نخلط السمن بالسكر البودرة حتى يتجانسا.
  add: [ghee 120 g or vegan-butter (لين), powdered-sugar 110 g]
- do: نضيف الدقيق ودقيق الحمص والسميد والبيكنج باودر والهيل، ونجمعها دون عجن.
  add: [flour 140 g, chickpea-flour 60 g, fine-semolina 25 g, baking-powder 0.5 tsp, ground-cardamom 0.75 tsp]
- do: نشكّل كرات نضغطها قليلًا ونزينها بالفستق، ونصفّها متباعدة ونبرّدها 20 دقيقة.
  add: [pistachio 15 g optional]
  wait: 20
  skill: [shape-balls]
- do: نخبزها في فرن محمّى على 175 درجة 17 دقيقة، ولا نحركها حتى تبرد.
  timer: 17
  skill: [bake]
  cue: يتشقق وجهها ويشقرّ أسفلها.
