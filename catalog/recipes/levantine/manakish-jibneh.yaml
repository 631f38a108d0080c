title: مناقيش جبنة
aliases: [منقوشة جبنة, Cheese Manakish]
about: منقوشة بجبن العكاوي، تُطوى ساخنة وتؤكل في الطريق.
course: breakfast
labels: [classic, kids]
serves: 6
minutes: {prep: 30, cook: 21, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread cream disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ والزيت.
  add: [flour 500 g, yeast 2 tsp, sugar 2 tsp, salt 1 tsp, water 310 ml, vegetable-oil 2 tbsp]
  skill: [knead]
- do: نتركها تختمر ساعة، وننقع العكاوي في أثنائها في ماء بارد.
  add: [akkawi 400 g]
  wait: 60
  skill: [proof, soak]
- do: نبشر العكاوي ونخلطه بالموزاريلا وحبة البركة.
  add: [mozzarella 150 g, nigella 1 tsp]
  skill: [grate]
- do: نرقّ العجينة أقراصًا ونوزّع الجبن، ونخبزها دفعات في فرن مسخَّن إلى 250 درجة 7 دقائق.
  timer: 7
  skill: [roll-dough, bake]
  cue: يذوب الجبن ويتبقع.
