title: كاتشوري
aliases: [كشوري هندي, كجوري, Khasta Kachori]
about: أقراص راجستانية منتفخة هشة، يبطّنها ماش متبّل بالشمر.
course: side
serves: 6
minutes: {prep: 60, cook: 45, wait: 150}
equipment: [خلاط]
picture: turnovers golden disc
steps:
- do: ننقع الماش ساعتين، ثم نصفيه ونجرشه دون ماء.
  group: للحشوة
  add: [moong-dal 110 g]
  wait: 120
  skill: [soak]
- do: نقلّب البهارات ودقيق الحمص في الزيت، ثم الماش والملح، على نار هادئة 12 دقيقة.
  add: [fennel-seed 2 tsp (مجروشة), coriander 2 tsp, chili-powder 1 tsp, amchur 1.5 tsp, chickpea-flour 3 tbsp, vegetable-oil 2 tbsp, salt 0.75 tsp]
  timer: 12
  skill: [toast]
  cue: يجف الخليط وتُهرس الحبة بسهولة.
- do: نفرك الدقيق والملح بالسمن، ونعجنه بالماء عجينة لينة نريحها 30 دقيقة.
  group: للعجين
  add: [flour 260 g, salt 0.5 tsp, ghee 60 g or vegetable-oil, water 125 ml]
  wait: 30
  skill: [knead]
- do: نقسم العجين كرات ونجوّفها ونحشوها، ونغلقها ونبسطها براحة اليد دون أن تتمزق.
  skill: [stuff, seal-pastry]
- do: نقليها في زيت غزير على 145 درجة 15 دقيقة لكل دفعة، ونقلبها بعد أن تطفو.
  add: [vegetable-oil (للقلي)]
  timer: 15
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية صلبة.
