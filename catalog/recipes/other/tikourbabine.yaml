title: تيكوربابين
aliases: [عصبان قبائلي, تاعصبانت, Tikourbabine]
about: كرات سميد بالنعناع تُسلق في مرق أحمر، من أطباق بجاية ومنطقة القبائل.
course: main
serves: 5
minutes: {prep: 30, cook: 65}
picture: meatballs red oval
steps:
- do: نقلّب البصل في الزيت مع معجون الطماطم والبابريكا، ونضيف الماء والملح والجزر والحمص ونغطيها على نار هادئة 25 دقيقة.
  add: [onion 1 (مبشور), olive-oil 3 tbsp, tomato-paste 2 tbsp, paprika 2 tsp, water 2 l, salt 1.5 tsp, carrot 3 (مشقوق طولًا), cooked-chickpea 200 g]
  timer: 25
  cue: يبدأ الجزر يلين.
- do: نخلط السميد بالبصل والثوم والنعناع والكزبرة الخضراء والبابريكا والملح والزيت، ونجمعه بقليل من المرق.
  add: [semolina 400 g, onion 1 (مبشور), garlic 3, mint 0.5, cilantro 0.5, paprika 2 tsp, salt 1 tsp, olive-oil 5 tbsp]
- do: نكبسه كرات بيضوية متماسكة بحجم البيضة.
  skill: [shape-balls]
- do: نُنزلها في المرق مع الكوسا، ونغطيها على نار هادئة 35 دقيقة.
  add: [zucchini 2 (قطع كبيرة)]
  timer: 35
  skill: [simmer]
  cue: تنتفخ ولا يبقى قلبها جافًا.
