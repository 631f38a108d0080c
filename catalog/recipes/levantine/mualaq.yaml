title: معلاق بالبصل
aliases: [معلاق, قصبة مقلية, Mualaq]
about: فطور صباح عيد الأضحى في الأردن وفلسطين، من كبدة الأضحية وقلبها.
course: breakfast
labels: [eid]
serves: 4
minutes: {prep: 15, cook: 20}
picture: saute dark
steps:
- do: ننزع الأغشية ونقطّع الكبدة والقلوب مكعبات صغيرة.
  add: [liver 500 g (غنم), heart 200 g]
  skill: [chop]
- do: نقلّب القلوب والبصل في زيت الزيتون 12 دقيقة.
  add: [onion 2 (أجنحة), olive-oil 4 tbsp]
  timer: 12
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الكبدة والفلفل الحار والبهارات، ونقلّب على نار قوية 7 دقائق.
  add: [green-chili 2, allspice 1 tsp, cumin 0.5 tsp]
  timer: 7
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الملح في الآخر حتى لا تقسو، ونقدّمها مع الليمون.
  add: [salt 1 tsp, lemon 1]
