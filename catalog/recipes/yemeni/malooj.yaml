title: ملوج
aliases: [خبز ملوج, ملوجة, Malooj]
about: خبز السلتة في صنعاء، يُفرد بيد مبللة بالحلبة فتلمع قشرته.
course: bread
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 20, wait: 90}
equipment: [فرن, حجر خبز]
picture: flatbread brown disc
steps:
- do: ننقع الحلبة في الماء ونتركها جانبًا.
  add: [fenugreek 1 tsp, water 4 tbsp]
  skill: [soak]
- do: نعجن الدقيق بنوعيه والخميرة والملح بالماء عجينة رخوة، ونغطيها 90 دقيقة.
  add: [whole-wheat-flour 400 g, barley-flour 100 g, yeast 1.5 tsp, salt 1.5 tsp, water 390 ml]
  wait: 90
  skill: [knead, proof]
- do: نخفق الحلبة ونبلل بها اليدين، ونفرد قطع العجين بالأصابع أقراصًا على ورق الزبدة.
  add: [baking-paper 2]
  skill: [shape-dough]
- do: نخبزها على حجر محمّى مع الفرن على 260 درجة 5 دقائق لكل رغيف.
  timer: 5
  skill: [bake]
  cue: يتحمر الوجه ويلمع.
