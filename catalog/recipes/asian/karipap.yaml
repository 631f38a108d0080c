title: كاري باف ماليزي
aliases: [كاريباب, سمبوسة ماليزية, Curry Puffs]
about: فطائر هلالية بحافة مجدولة، حشوها بطاطس بالكاري.
course: side
serves: 6
minutes: {prep: 60, cook: 32, wait: 30}
picture: turnovers golden crescent
steps:
- do: نشوّح البصل والبطاطس والكاري والملح في الزيت، ونضيف الماء ونغطيها على نار هادئة 15 دقيقة، ثم نبرّدها.
  group: للحشوة
  add: [onion 1 (مفروم), potato 400 g (مكعبات صغيرة), curry-powder 2 tbsp, salt 0.75 tsp, vegetable-oil 2 tbsp, water 160 ml]
  timer: 15
  cue: تلين وتجف.
- do: نفرك الدقيق والملح بالمارغرين، ونعجنه بالماء البارد ونريحه 30 دقيقة.
  group: للعجين
  add: [flour 320 g, salt 0.5 tsp, margarine 70 g or vegetable-oil 60 ml, water 130 ml]
  wait: 30
  skill: [rub-in, knead]
- do: نفرده دوائر ونحشوها ونطويها، ونجدل الحافة بالإبهام.
  skill: [roll-dough, seal-pastry]
- do: نقليها في الزيت على 170 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: ذهبية هشة.
