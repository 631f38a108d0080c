title: عيش بلدي
aliases: [خبز بلدي مصري, عيش بالردة, Eish Baladi]
about: رغيف مصر اليومي، عجينه رخو يُبطط على النخالة وينتفخ في فرن شديد الحرارة.
course: bread
labels: [classic]
serves: 8
minutes: {prep: 30, cook: 24, wait: 105}
equipment: [فرن, حجر خبز أو صينية ثقيلة]
picture: flatbread brown
steps:
- do: نعجن دقيق القمح الكامل والدقيق والخميرة والملح بالماء الدافئ حتى يصير عجينًا رخوًا مطاطًا.
  add: [whole-wheat-flour 300 g, flour 250 g, yeast 2 tsp, salt 1.5 tsp, water 430 ml]
  skill: [knead]
- do: نغطيه 75 دقيقة حتى يتضاعف.
  wait: 75
  skill: [proof]
- do: نقطّعه بيد مبللة على النخالة، ونبطط القطع أقراصًا ونتركها 30 دقيقة، ونحمّي الفرن والحجر على 260 درجة.
  add: [bran 1 cup]
  wait: 30
  skill: [shape-dough]
- do: نزلق الأقراص على الحجر ونخبزها 6 دقائق لكل دفعة.
  timer: 6
  skill: [bake]
  cue: تنتفخ وتظهر عليها بقع بنية.
