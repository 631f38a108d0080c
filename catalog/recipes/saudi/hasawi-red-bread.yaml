title: خبز أحمر حساوي
aliases: [خبز التمر, خبز حمر, Hasawi Date Bread]
about: يأخذ لونه وحلاوته من تمر الأحساء، ويُخبز في تنانير توقد بجذوع النخل.
course: bread
serves: 6
minutes: {prep: 25, cook: 24, wait: 120}
equipment: [فرن]
picture: flatbread brown disc
steps:
- do: ننقع التمر في الماء الساخن 30 دقيقة، ونمرسه ونصفيه.
  add: [date 250 g, water 420 ml]
  wait: 30
  skill: [soak]
- do: نعجن به الدقيق والخميرة وحبة البركة والشمر والملح، ونغطيه 90 دقيقة.
  add: [whole-wheat-flour 500 g, yeast 2 tsp, nigella 1 tbsp, fennel-seed 1 tsp, salt 1 tsp]
  wait: 90
  skill: [knead, proof]
- do: نفرده أقراصًا بيد مبللة وننقرها بالأصابع، وننثر السمسم.
  add: [sesame 1 tbsp optional]
  skill: [shape-dough]
- do: نخبزها على صينية محمّاة على 240 درجة 6 دقائق.
  timer: 6
  skill: [bake]
  cue: تصير بنية محمرة.
