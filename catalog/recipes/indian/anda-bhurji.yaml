title: بيض بورجي
aliases: [أندا بورجي, شكشوكة هندية, Egg Bhurji]
about: بيض مقلّب بالبصل والفلفل الأخضر، تبيعه عربات مومباي حتى آخر الليل.
course: breakfast
serves: 3
minutes: {prep: 10, cook: 12}
picture: eggs yellow
steps:
- do: نشوّح البصل والفلفل الأخضر والزنجبيل في الزبدة 4 دقائق.
  add: [onion 1 (مفروم), green-chili 2, ginger 5 g, butter 30 g or vegetable-oil]
  timer: 4
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والبهارات والملح ونطبخ 4 دقائق.
  add: [tomato 2 (مفرومة), turmeric 0.25 tsp, kashmiri-chili 0.5 tsp, garam-masala 0.5 tsp, salt 0.75 tsp]
  timer: 4
  cue: يجف ماؤها.
- do: نصب البيض مخفوقًا ونقلّب 3 دقائق، وننثر الكزبرة الخضراء.
  add: [egg 6, cilantro 10 g]
  timer: 3
  skill: [scramble]
  cue: يتماسك فتاتًا صغيرًا.
