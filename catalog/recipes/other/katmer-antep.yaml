title: كاتمر بالفستق
aliases: [قطمر, كاتمر عنتاب, Katmer]
about: رقاقة شفافة تُطوى على القيمر والفستق، فطور العروسين في عنتاب.
course: sweet
serves: 4
minutes: {prep: 40, cook: 12, wait: 120}
equipment: [فرن]
picture: layered-pastry green square
steps:
- do: نعجن الدقيق والملح والماء حتى تنعم العجينة جدًا.
  add: [bread-flour 200 g, salt 0.25 tsp, water 120 ml]
  skill: [knead]
- do: نقسمها كرات ندهنها بالزيت ونغطيها ساعتين.
  add: [vegetable-oil 3 tbsp]
  wait: 120
- do: نمط كل كرة على رخام مدهون بالزيت حتى يُرى ما تحتها.
  skill: [stretch-dough]
- do: نوزع القيمر والسكر والفستق، ونطويها كالظرف وندهنها بالسمن.
  add: [clotted-cream 160 g, sugar 5 tbsp, pistachio 120 g (مطحون), ghee 2 tbsp]
- do: نخبزها في فرن مسخّن على 240 درجة 10 دقائق ونقدّمها ساخنة.
  timer: 10
  cue: تصير ذهبية مقرمشة.
