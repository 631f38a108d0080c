title: موز مقلي إندونيسي
aliases: [بيسانغ غورينغ, Pisang Goreng]
about: رفيق قهوة العصر في إندونيسيا وماليزيا، وقرمشته من دقيق الأرز.
course: sweet
serves: 4
minutes: {prep: 10, cook: 10}
picture: fried-sweet golden oval
steps:
- do: نخلط دقيق الأرز والنشا والسكر والكركم والملح والماء البارد.
  add: [rice-flour 110 g, cornstarch 30 g, sugar 1 tbsp, turmeric pinch, salt 0.25 tsp, water 150 ml]
  skill: [mix-batter]
- do: نقطع موز الطبخ أنصافًا ونشقها طولًا ونغمسها في الخليط.
  add: [plantain 3 (ناضج جدًا)]
- do: نقليه في الزيت على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: قشرته ذهبية وقلبه طري.
