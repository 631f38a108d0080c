title: تميس
aliases: [خبز تميس, تميز, Tamees]
about: رغيف تنور كبير مثقّب جاء من آسيا الوسطى، ولا يُذكر الفول في السعودية إلا معه.
course: bread
labels: [classic, ramadan]
serves: 4
minutes: {prep: 25, cook: 20, wait: 105}
equipment: [فرن, حجر خبز]
picture: flatbread golden disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت حتى تنعم العجينة.
  add: [flour 500 g, yeast 1.5 tsp, sugar 1 tbsp, salt 1.5 tsp, water 310 ml, vegetable-oil 2 tbsp]
  skill: [knead]
- do: نغطيها 90 دقيقة.
  wait: 90
  skill: [proof]
- do: نقسمها كرات ونريحها 15 دقيقة.
  wait: 15
- do: نفردها أقراصًا واسعة بحافة أسمك، ونثقب وسطها كثيرًا بالشوكة، وننثر حبة البركة والسمسم.
  add: [nigella 1 tsp, sesame 2 tsp optional]
  skill: [roll-dough]
- do: نخبزها على حجر محمّى على 260 درجة 5 دقائق لكل رغيف.
  timer: 5
  skill: [bake]
  cue: يتبقع الوجه وتنتفخ الحافة.
