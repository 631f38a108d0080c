title: باجية عدنية
aliases: [باجية, باجية دجر, Adeni Bajiya]
about: أقراص من الدجر المنقوع المطحون، تُباع قبل أذان المغرب مع الشتني.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 25, cook: 20, wait: 480}
equipment: [مفرمة]
picture: fritters brown disc
steps:
- do: ننقع اللوبيا 8 ساعات ونصفيها جيدًا.
  add: [black-eyed-pea 350 g]
  wait: 480
  skill: [soak]
- do: نفرمها مع البصل والثوم والكزبرة الخضراء والفلفل الحار والكمون والملح فرمًا ناعمًا.
  add: [onion 1, garlic 4, cilantro 0.5, green-chili 2, cumin 2 tsp, salt 1.5 tsp]
  skill: [blend]
- do: نشكلها أقراصًا صغيرة رقيقة، ونقليها في زيت غزير على 170 درجة 6 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تتحمر والقرص ناضج من الداخل.
