title: مينيمين
aliases: [منمن, شكشوكة تركية, Menemen]
about: بيض يُقلّب طريًا مع الفلفل والطماطم، ويحمل اسم بلدة قرب إزمير.
course: breakfast
serves: 2
minutes: {prep: 10, cook: 17}
picture: eggs red threads
steps:
- do: نشوّح الفلفل في الزيت 5 دقائق.
  add: [green-bell-pepper 1 (مفروم), olive-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين.
- do: نضيف الطماطم والملح والفلفل الحلبي ونطبخها 9 دقائق.
  add: [tomato 3 (مقشرة ومفرومة), salt 0.5 tsp, aleppo-pepper 0.5 tsp]
  timer: 9
  cue: تذوب ويقل ماؤها.
- do: نكسر البيض ونحرّكه برفق على نار هادئة 3 دقائق.
  add: [egg 4]
  timer: 3
  skill: [scramble]
  cue: يتماسك ويبقى طريًا.
