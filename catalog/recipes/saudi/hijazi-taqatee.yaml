title: تقاطيع
aliases: [تقاطيع حجازية, معلاق حجازي, Hijazi Taqatee]
about: كبدة وكلاوي وقلب مقطعة صغيرًا، فطور أسواق مكة وجدة القديمة.
course: breakfast
labels: [eid]
serves: 4
minutes: {prep: 25, cook: 35}
picture: saute brown
steps:
- do: نشوّح البصل في السمن 5 دقائق.
  add: [onion 2 (مفروم), ghee 3 tbsp or vegetable-oil]
  timer: 5
  skill: [saute]
  cue: يذبل.
- do: نضيف القلوب والكلاوي والثوم والبهارات والماء، ونغطي 18 دقيقة.
  add: [heart 200 g (مكعبات), kidney 200 g (منظفة), garlic 3, cumin 1.5 tsp, black-pepper 1 tsp, water 0.5 cup]
  timer: 18
  skill: [simmer]
  cue: تطرى القطع.
- do: نضيف الكبدة والطماطم والملح ونقلب 10 دقائق، وننثر البقدونس.
  add: [liver 300 g (مكعبات), tomato 2 (مفرومة), salt 1.25 tsp, parsley 2 tbsp]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي.
