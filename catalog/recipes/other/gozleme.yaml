title: غوزلمة بالسبانخ والجبن
aliases: [جوزلمة, كوزلمه, Gozleme]
about: فطيرة قرى الأناضول، تُرق بالشوبك الطويل وتُخبز على الصاج.
course: breakfast
serves: 4
minutes: {prep: 35, cook: 24, wait: 30}
equipment: [شوبك]
picture: turnovers golden square
steps:
- do: نعجن الدقيق والملح والزيت بالماء ونغطيها 30 دقيقة.
  add: [flour 350 g, salt 0.75 tsp, olive-oil 1 tbsp, water 210 ml]
  wait: 30
  skill: [knead]
- do: نخلط السبانخ بالبصل والجبن والفلفل الحلبي.
  add: [spinach 250 g (مفرومة), onion 1 (مفروم ناعمًا), white-cheese 200 g or vegan-cheese, aleppo-pepper 1 tsp]
- do: نفرد العجين أقراصًا رقيقة جدًا، ونحشوها ونطويها كالظرف.
  skill: [roll-dough]
- do: نخبزها في مقلاة واسعة على نار متوسطة 3 دقائق لكل وجه، وندهنها بالزبدة.
  add: [butter 30 g or olive-oil]
  timer: 3
  skill: [griddle]
  cue: تتبقع بالبني.
