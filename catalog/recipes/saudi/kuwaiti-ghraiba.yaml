title: غريبة النخي
aliases: [غريبة كويتية, غريبة بدقيق الحمص, Kuwaiti Chickpea Ghraiba]
about: غريبة من دقيق الحمص والهيل تذوب في الفم، تُقدَّم في العيد.
course: sweet
serves: 10
minutes: {prep: 25, cook: 23, wait: 60}
equipment: [فرن]
picture: biscuits yellow ball
steps:
- do: نحمّص دقيق الحمص على نار هادئة 8 دقائق، ونبرّده وننخله.
  add: [chickpea-flour 300 g]
  timer: 8
  skill: [toast]
  cue: تزول رائحته النيئة.
- do: نخلطه بالسمن والسكر البودرة والهيل حتى يتجمع، ونبرّده 30 دقيقة.
  add: [ghee 150 g or coconut-oil, powdered-sugar 130 g, ground-cardamom 2 tsp]
  wait: 30
  skill: [rub-in]
- do: نكوّره ونزينه بالفستق الحلبي، ونخبزه في فرن مسخَّن إلى 155 درجة 15 دقيقة.
  add: [pistachio 20 g optional]
  timer: 15
  skill: [shape-balls, bake]
  cue: يتشقق قليلًا ولا يتحمر.
- do: نتركه في الصينية 30 دقيقة قبل لمسه.
  wait: 30
