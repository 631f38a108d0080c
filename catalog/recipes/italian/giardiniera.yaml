title: مخلل جاردينييرا
aliases: [مخلل الخضار الإيطالي, Giardiniera]
about: خضار البستان تُغلى قليلًا في الخل فتبقى مقرمشة.
course: side
serves: 10
minutes: {prep: 20, cook: 15, wait: 1440}
equipment: [برطمان نظيف]
picture: pickles orange
steps:
- do: نغلي الخل والماء والملح والسكر والغار والفلفل الحب.
  add: [vinegar 500 ml, water 500 ml, salt 1.5 tbsp, sugar 2 tbsp, bay-leaf 2, black-peppercorn 1 tsp]
  skill: [boil]
  cue: يذوب الملح والسكر.
- do: نضيف القرنبيط والجزر والبصل ونغليها 3 دقائق.
  add: [cauliflower 350 g (زهرات), carrot 2 (دوائر), pearl-onion 120 g]
  timer: 3
  skill: [blanch]
  cue: يزهو لون الجزر.
- do: نضيف الكرفس والفلفل الرومي ونغلي دقيقتين.
  add: [celery 2 (مقطع), red-bell-pepper 1 (مقطع)]
  timer: 2
  cue: تبقى الخضار مقرمشة.
- do: نعبئها مغمورة بسائلها، ونتركها في الثلاجة 24 ساعة. تبقى مبردة حتى أسبوعين.
  wait: 1440
  skill: [quick-pickle]
