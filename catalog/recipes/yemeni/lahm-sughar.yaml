title: لحم صغار
aliases: [لحم صغير, لحم ناشف يمني, Lahm Sughar]
about: مكعبات لحم دقيقة تُقلَّب مع البصل والبسباس، تُطلب فطورًا وعشاء في المطاعم اليمنية.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 35}
picture: saute brown
steps:
- do: نقطع اللحم مكعبات بحجم حبة الفول، ونحمّره في الزيت على نار عالية 8 دقائق.
  add: [lamb 600 g, vegetable-oil 3 tbsp]
  timer: 8
  skill: [chop, brown]
  cue: يجف ماؤه.
- do: نضيف البصل والثوم والحوائج والملح والماء، ونغطي على نار هادئة 20 دقيقة.
  add: [onion 2 (مفروم), garlic 3, hawaij 2 tsp, salt 1.25 tsp, water 0.5 cup]
  timer: 20
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الطماطم والفلفل الحار ونقلب على نار عالية 6 دقائق، وننثر الكزبرة الخضراء.
  add: [tomato 2 (مفرومة), green-chili 2, cilantro 2 tbsp]
  timer: 6
  skill: [saute]
  cue: تجف الصلصة.
