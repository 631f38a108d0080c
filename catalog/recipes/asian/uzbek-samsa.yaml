title: سمسا أوزبكية
aliases: [سامسا, سمبوسة أوزبكية بالفرن, Uzbek Samsa]
about: فطائر مورقة تُخبز ولا تُقلى، لحمها مقطع بالسكين ويدخلها نيئًا.
course: side
serves: 6
minutes: {prep: 60, cook: 33, wait: 120}
equipment: [فرن]
picture: turnovers golden triangle
steps:
- do: نعجن الدقيق والماء والملح عجينة قاسية، ونريحها 30 دقيقة.
  group: للعجين
  add: [flour 420 g, water 210 ml, salt 1 tsp]
  wait: 30
  skill: [knead]
- do: نفردها رقيقة جدًا وندهنها بالزبدة، ونلفها أسطوانة ونبرّدها 90 دقيقة.
  add: [butter 90 g or tail-fat (مذابة)]
  wait: 90
  skill: [roll-dough, laminate]
- do: نخلط لحم الغنم والبصل واللية والكمون والملح والفلفل الأسود.
  group: للحشوة والوجه
  add: [lamb 450 g (مكعبات دقيقة), onion 3 (مفروم), tail-fat 50 g, cumin-seed 2 tsp, salt 1.25 tsp, black-pepper 0.5 tsp]
- do: نقطع الأسطوانة حلقات نفردها ونحشوها ونغلقها مثلثات، ونقلبها وندهنها بالبيض ونرش حبة البركة.
  add: [egg 1 optional, nigella 2 tsp]
  skill: [seal-pastry]
- do: نخبزها في فرن محمّى على 205 درجات 33 دقيقة.
  timer: 33
  skill: [bake]
  cue: تتحمر والحشو ناضج من الداخل.
