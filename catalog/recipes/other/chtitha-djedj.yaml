title: شطيطحة دجاج
aliases: [شطيطحة جاج, شطيطحة, Chtitha Djedj]
about: دجاج في الدرسة، وهي ثوم وفلفل أحمر يُدقان في المهراس.
course: main
serves: 4
minutes: {prep: 10, cook: 50}
picture: stew red
steps:
- do: ندق الثوم والفلفل المجفف مع البابريكا والكمون والملح.
  add: [garlic 7, dried-chili 1, paprika 1 tbsp, cumin 1 tsp, salt 1.25 tsp]
  skill: [pound]
- do: نقلّب الدجاج في الزيت مع الخليط ومعجون الطماطم على نار هادئة 8 دقائق.
  add: [chicken-pieces 1 kg, vegetable-oil 3 tbsp, tomato-paste 1 tbsp]
  timer: 8
  cue: يحمرّ الدجاج دون أن يحترق الثوم.
- do: نضيف الماء والغار والحمص ونغطيه على نار هادئة 40 دقيقة، ثم ننثر البقدونس.
  add: [water 2 cup, bay-leaf 1, cooked-chickpea 240 g, parsley 0.25]
  timer: 40
  skill: [stew]
  cue: ينفصل عن العظم وتثخن الصلصة.
