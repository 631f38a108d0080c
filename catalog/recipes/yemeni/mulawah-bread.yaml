title: خبز ملوح
aliases: [ملوح, ملوّح يمني, Mulawah]
about: رغيف مورّق عريض يُلوَّح به في الهواء ثم يُلصق بجدار التنور في المخبازات.
course: bread
labels: [classic]
serves: 4
minutes: {prep: 40, cook: 20, wait: 60}
equipment: [فرن, حجر خبز]
picture: flatbread golden disc
steps:
- do: نعجن الدقيق والملح والماء حتى تنعم العجينة، ونقسمها كرات بعدد الآكلين.
  add: [flour 500 g, salt 1.5 tsp, water 320 ml]
  skill: [knead]
- do: ندهن الكرات بالزيت ونغطيها 40 دقيقة.
  add: [vegetable-oil 1 tbsp]
  wait: 40
- do: نمط كل كرة حتى تشف، وندهنها بالسمن ونطويها من جهاتها الأربع مع الدهن بين الطيات.
  add: [ghee 100 g or vegetable-oil 80 ml]
  skill: [stretch-dough, laminate]
- do: نريح القطع 20 دقيقة، ونحمّي الحجر في الفرن على 260 درجة.
  wait: 20
  cue: يسخن الحجر تمامًا.
- do: نفرد كل قطعة رغيفًا رقيقًا واسعًا وننثر حبة البركة، ونخبزه على الحجر 4 دقائق.
  add: [nigella 2 tsp]
  timer: 4
  skill: [roll-dough, bake]
  cue: تظهر فقاعات محمرة وتنفصل الطبقات.
