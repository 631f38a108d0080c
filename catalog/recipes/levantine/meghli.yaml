title: مغلي
aliases: [كراوية, مغلي المولود, Meghli, Karawiya]
about: حلوى الكراوية والقرفة التي تُقدَّم للمهنئين بالمولود.
course: sweet
serves: 8
minutes: {prep: 10, cook: 40, wait: 180}
picture: pudding brown
steps:
- do: نخلط دقيق الأرز والسكر والكراوية والقرفة واليانسون بالماء البارد.
  add: [rice-flour 150 g, sugar 260 g, caraway 1.5 tbsp (مطحونة), cinnamon 1 tbsp, anise 1 tsp (مطحون), water 1.75 l]
  skill: [whisk]
- do: نحرّكه حتى يغلي، ثم نطهوه على نار هادئة 35 دقيقة مع التحريك.
  timer: 35
  skill: [simmer]
  cue: يغلّف الملعقة بطبقة سميكة.
- do: نسكبه في كاسات ونبرّده 3 ساعات.
  wait: 180
  skill: [set]
- do: نغطيه بجوز الهند والجوز والفستق.
  add: [desiccated-coconut 50 g, walnut 50 g optional, pistachio 40 g optional]
