title: ميزو يوكان
aliases: [هلام الفاصوليا الحمراء, يوكان, Mizu Yokan]
about: هلام صيفي ياباني يتماسك بالأغار المستخرج من الطحالب.
course: sweet
serves: 6
minutes: {prep: 10, cook: 6, wait: 120}
picture: pudding dark square
steps:
- do: نحرّك الأغار في الماء البارد، ثم نغليه دقيقتين.
  add: [agar 1.5 tsp, water 400 ml]
  timer: 2
  cue: يذوب تمامًا.
- do: نضيف معجون الفاصوليا الحمراء والسكر والملح ونحرّك 3 دقائق.
  add: [red-bean-paste 350 g (ناعم), sugar 2 tbsp, salt pinch]
  timer: 3
  cue: يتجانس الخليط.
- do: نحرّكه حتى يفتر كي لا يترسب، ونصبه في قالب ونبرّده ساعتين ثم نقطعه.
  wait: 120
  skill: [set]
