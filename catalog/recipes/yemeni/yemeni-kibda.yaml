title: كبدة يمنية
aliases: [كبدة بالحوائج, كبدة غنم يمنية, Yemeni Liver]
about: أول ما يُطبخ من الأضحية صباح العيد، وتقدمها المطاعم فطورًا طوال السنة.
course: breakfast
labels: [classic, eid]
serves: 4
minutes: {prep: 15, cook: 14}
picture: saute brown
steps:
- do: نشوّح البصل في الزيت على نار عالية 4 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 4
  skill: [saute]
  cue: يذبل.
- do: نضيف الكبدة والثوم والحوائج ونقلب 5 دقائق.
  add: [liver 500 g (مكعبات صغيرة), garlic 3, hawaij 2 tsp]
  timer: 5
  skill: [saute]
  cue: يتغير لونها كله.
- do: نضيف الطماطم والفلفل الحار والملح ونقلب 5 دقائق، وننثر الكزبرة الخضراء.
  add: [tomato 2 (مفرومة), green-chili 2, salt 1 tsp, cilantro 2 tbsp]
  timer: 5
  skill: [saute]
  cue: تنضج الكبدة ولا أثر للون الوردي.
