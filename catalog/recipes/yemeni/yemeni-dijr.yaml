title: دجر بالكشنة
aliases: [دجر, دجرة, Yemeni Cowpeas]
about: لوبيا الريف اليمني مسلوقة ومكشّنة بالثوم والكمون.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 60, wait: 360}
picture: beans brown
steps:
- do: ننقع اللوبيا 6 ساعات ونصفيها.
  add: [black-eyed-pea 300 g]
  wait: 360
  skill: [soak]
- do: نغليها في الماء مغطاة جزئيًا 45 دقيقة، ونزيدها ماءً ساخنًا إن انكشفت.
  add: [water 1.25 l]
  timer: 45
  skill: [boil]
  cue: تُهرس الحبة بسهولة.
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 4, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الطماطم والكمون والشطة والملح واللوبيا مع قليل من مائها، ونطهو 9 دقائق.
  add: [tomato 2 (مفرومة), cumin 1.5 tsp, chili-powder 0.5 tsp, salt 1.25 tsp]
  timer: 9
  skill: [simmer]
  cue: تثخن الصلصة.
