title: عصيدة بوبر
aliases: [عصيدة القرع, عصيدة اليقطين الإماراتية, Aseedat Bobar]
about: البوبر هو القرع في الإمارات، ويُعصد مع الدقيق المحمص والزعفران.
course: sweet
serves: 6
minutes: {prep: 15, cook: 48}
picture: pudding orange
steps:
- do: نسلق القرع في الماء 20 دقيقة ونهرسه بمائه.
  add: [pumpkin 700 g (مكعبات), water 2 cup]
  timer: 20
  skill: [boil, mash]
  cue: يلين تمامًا.
- do: نحمّص الدقيق على نار هادئة 10 دقائق.
  add: [whole-wheat-flour 120 g or rice-flour]
  timer: 10
  skill: [toast]
  cue: يصير بلون الرمل.
- do: نخفقه في القرع مع السكر والهيل والزعفران وماء الورد، ونحرك على نار هادئة 18 دقيقة، ثم نصب السمن.
  add: [sugar 150 g, ground-cardamom 1 tsp, saffron pinch, rose-water 2 tbsp, ghee 4 tbsp or coconut-oil]
  timer: 18
  skill: [thicken]
  cue: تثخن وتترك جوانب القدر.
