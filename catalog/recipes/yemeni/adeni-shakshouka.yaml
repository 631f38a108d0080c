title: شكشوكة عدنية
aliases: [شكشوكة يمنية, بيض شكشوكة, Yemeni Shakshouka]
about: يُخفق البيض في شكشوكة اليمن مع الكشنة حتى يتفتت، ولا يُترك عيونًا.
course: breakfast
labels: [classic]
serves: 3
minutes: {prep: 8, cook: 12}
picture: eggs orange
steps:
- do: نشوّح البصل والفلفل الحار في الزيت 4 دقائق.
  add: [onion 1 (مفروم), green-chili 1, vegetable-oil 3 tbsp]
  timer: 4
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والبهارات والملح ونطهو 5 دقائق.
  add: [tomato 2 (مفرومة), cumin 0.5 tsp, turmeric 0.25 tsp, salt 0.75 tsp]
  timer: 5
  skill: [reduce]
  cue: يجف ماؤها.
- do: نكسر البيض فوقها ونقلبه 3 دقائق، وننثر الكزبرة الخضراء.
  add: [egg 6, cilantro 2 tbsp]
  timer: 3
  skill: [scramble]
  cue: يتماسك البيض فتاتًا طريًا.
