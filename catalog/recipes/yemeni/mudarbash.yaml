title: مدربش
aliases: [مدربش عدني, بطاط مدربش, Mudarbash]
about: كرات بطاطس حارة تُغمس في خليط أصفر وتُقلى، من مقليات رمضان في عدن.
course: side
labels: [ramadan]
serves: 4
minutes: {prep: 25, cook: 35}
picture: fritters yellow ball
steps:
- do: نسلق البطاطس في ماء يغمرها 20 دقيقة ونصفيها.
  add: [potato 600 g (مقشرة ومقطعة), water]
  timer: 20
  skill: [boil]
  cue: تنهرس بالشوكة.
- do: نهرسها مع الثوم والفلفل الحار والكمون والملح وعصير الليمون، ونكوّرها.
  add: [garlic 2, green-chili 2, cumin 1 tsp, salt 1 tsp, lime-juice 1 tbsp]
  skill: [mash, shape-balls]
- do: نخلط الدقيق والكركم والملح بالماء خليطًا ثخينًا.
  add: [flour 120 g or chickpea-flour, turmeric 0.5 tsp, salt 0.25 tsp, water 160 ml]
  skill: [mix-batter]
- do: نغمس الكرات ونقليها في زيت غزير على 180 درجة 4 دقائق.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تقرمش قشرتها.
