title: لدو عدني
aliases: [لدو, لدو يمني, Adeni Ladu]
about: حبيبات دقيق حمص مقلية تُجمع بالقطر كرات، جاءت إلى عدن مع حلوانيي الهند.
course: sweet
serves: 8
minutes: {prep: 35, cook: 30, wait: 30}
equipment: [مغرفة مثقبة]
picture: sweet-bites yellow ball
steps:
- do: نغلي السكر والماء والهيل 10 دقائق حتى 108 درجات.
  add: [sugar 300 g, water 200 ml, ground-cardamom 1 tsp]
  timer: 10
  skill: [sugar-stages]
  cue: يمتد خيطًا قصيرًا.
- do: نخفق دقيق الحمص والكركم بالماء خليطًا ينساب.
  add: [chickpea-flour 250 g, turmeric 0.25 tsp, water 220 ml]
  skill: [mix-batter]
- do: نقطّره من المغرفة المثقبة في زيت غزير على 180 درجة، ونقلي كل دفعة دقيقة.
  add: [vegetable-oil]
  timer: 1
  skill: [pipe-fry, deep-fry]
  cue: تتماسك الحبيبات دون أن تتحمر.
- do: نقلبها في القطر الدافئ مع الزبيب ونغطيها 30 دقيقة، ثم نكبسها كرات.
  add: [raisin 30 g]
  wait: 30
  skill: [shape-balls]
