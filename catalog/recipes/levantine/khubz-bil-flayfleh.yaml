title: خبز بالفليفلة
aliases: [مناقيش محمرة, فطاير محمرة, Red Pepper Manakish]
about: خبز الساحل السوري وإدلب، يُدهن بدبس الفليفلة والبصل.
course: bread
serves: 6
minutes: {prep: 30, cook: 24, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread red disc
steps:
- do: نعجن الدقيق والخميرة والملح بالماء الدافئ، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, salt 1.25 tsp, water 320 ml]
  wait: 60
  skill: [knead, proof]
- do: نخلط معجون الفلفل بالبصل وزيت الزيتون والسمسم وحبة البركة والكمون.
  group: للوجه
  add: [pepper-paste 5 tbsp, onion 2 (مفروم ناعمًا), olive-oil 120 ml, sesame 2 tbsp optional, nigella 2 tsp, cumin 1 tsp]
  skill: [chop]
- do: نرقّ العجينة أقراصًا ونمدّ الخليط حتى أطرافها.
  skill: [roll-dough]
- do: نخبزها دفعات في فرن مسخَّن إلى 240 درجة 8 دقائق.
  timer: 8
  skill: [bake]
  cue: يتحمر أسفلها ويذبل البصل.
