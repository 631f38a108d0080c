title: مفركة كوسا
aliases: [مفركة الكوسا باللحمة, Mfarraket Kousa]
about: غداء صيفي سريع في دمشق، مكعبات كوسا تنضج بمائها مع اللحم.
course: main
serves: 4
minutes: {prep: 15, cook: 32}
picture: saute green
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون 10 دقائق.
  add: [minced-lamb 250 g, onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الكوسا مكعبات مع الملح والفلفل الأسود، ونغطيها على نار هادئة 18 دقيقة.
  add: [zucchini 1 kg, salt 1.25 tsp, black-pepper 0.5 tsp]
  timer: 18
  skill: [chop, simmer]
  cue: تطرى الكوسا.
- do: نضيف الثوم والكزبرة ونقلّب دون غطاء 3 دقائق.
  add: [garlic 3 (مهروس), cilantro 0.5 (مفرومة)]
  timer: 3
  cue: يجف السائل.
