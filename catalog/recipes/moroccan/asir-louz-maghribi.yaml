title: عصير اللوز بماء الزهر
aliases: [شربات اللوز المغربي, Moroccan Almond Milk Drink]
about: يُدار على المدعوين في الأعراس وحفلات الخطوبة.
course: drink
serves: 4
minutes: {prep: 15, cook: 2, wait: 60}
equipment: [خلاط]
picture: cold-drink white
steps:
- do: نسلق اللوز في ماء مغلي دقيقتين ثم نقشّره.
  add: [almond 150 g, water]
  timer: 2
  skill: [blanch]
  cue: تنزلق قشرته بالضغط.
- do: نطحنه مع السكر والماء حتى ينعم، ثم نخلط معه الحليب وماء الزهر.
  add: [sugar 60 g, water 250 ml, milk 600 ml or water, orange-blossom-water 2 tsp]
  skill: [blend]
- do: نصفيه ونبرّده ساعة.
  wait: 60
