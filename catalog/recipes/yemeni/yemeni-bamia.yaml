title: بامية يمنية بالمقلى
aliases: [بامية يمنية, باميا ناشف, Yemeni Okra]
about: بامية مقطعة حلقات تُحمَّس ثم تُسبَّك، وتُقدَّم تفور في مقلى صغير.
course: side
serves: 4
minutes: {prep: 15, cook: 30}
picture: stew green
steps:
- do: نقطع البامية حلقات ونحمّسها في الزيت على نار عالية 8 دقائق.
  add: [okra 500 g, vegetable-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: تزول لزوجتها.
- do: نضيف البصل والثوم والفلفل الحار ونقلب 5 دقائق.
  add: [onion 1 (مفروم), garlic 4, green-chili 1]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والحوائج والملح والماء ونطهو على نار هادئة 15 دقيقة.
  add: [tomato 3 (مبشورة), hawaij 1.5 tsp, salt 1 tsp, water 0.5 cup]
  timer: 15
  skill: [stew]
  cue: تلين وتثخن صلصتها.
