title: فاصوليا يمنية ناشفة
aliases: [فاصوليا ناشف, فاصوليا مطاعم, Yemeni Fasoolia]
about: فاصوليا تُقلَّب على نار قوية حتى تجف وتتحمر، فطور البوفيات وعشاؤها في اليمن.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 16}
picture: beans red
steps:
- do: نشوّح البصل في الزيت على نار عالية 4 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 4 tbsp]
  timer: 4
  skill: [saute]
  cue: تتحمر أطرافه.
- do: نضيف الثوم والفلفل الحار والطماطم ومعجونها والكمون والملح ونقلب 5 دقائق.
  add: [garlic 2, green-chili 1, tomato 1 (مفرومة), tomato-paste 1 tbsp, cumin 1 tsp, salt 0.5 tsp]
  timer: 5
  skill: [reduce]
  cue: ينفصل الزيت.
- do: نضيف الفاصوليا ونهرس نصفها، ونقلبها على نار عالية 7 دقائق.
  add: [cooked-white-bean 500 g (مصفاة)]
  timer: 7
  skill: [mash]
  cue: تجف وتتكون قشرة خفيفة.
- do: ننثر الكزبرة الخضراء ونقدمها ساخنة.
  add: [cilantro 2 tbsp]
