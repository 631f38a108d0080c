title: خبز باتورا
aliases: [بهاتورا, بتورة, Bhatura]
about: رغيف مقلي كبير من عجين بالزبادي، يؤكل في دلهي مع كاري الحمص.
course: bread
serves: 4
minutes: {prep: 25, cook: 16, wait: 180}
equipment: [نشابة]
picture: flatbread golden dome
steps:
- do: نعجن الدقيق والسميد والسكر والملح والبيكنج باودر مع الزبادي والزيت والماء حتى تنعم العجينة.
  add: [flour 320 g, fine-semolina 40 g, sugar 1 tsp, salt 0.75 tsp, baking-powder 1 tsp, yogurt 110 g or coconut-yogurt, vegetable-oil 1.5 tbsp, water 115 ml]
  skill: [knead]
- do: نغطيها في مكان دافئ 3 ساعات.
  wait: 180
- do: نقسمها كرات ونفردها على سطح مدهون بالزيت أرغفة بيضاوية بسمك 3 مم.
  add: [vegetable-oil 2 tsp]
  skill: [roll-dough]
- do: نقلي كل رغيف في زيت غزير على 195 درجة دقيقة، ونغرف عليه من الزيت ثم نقلبه.
  add: [vegetable-oil (للقلي)]
  timer: 1
  skill: [deep-fry]
  cue: ينتفخ كله ويشقرّ.
