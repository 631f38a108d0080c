title: مفركة فول أخضر بالبيض
aliases: [فول أخضر وبيض, Mfarraket Ful]
about: فطور ربيعي سوري من حب الفول الطري والكزبرة.
course: breakfast
serves: 4
minutes: {prep: 12, cook: 25}
picture: eggs green threads
steps:
- do: نقلّب الفول والبصل في زيت الزيتون 5 دقائق.
  add: [fresh-fava 400 g (حب), onion 1 (مفروم), olive-oil 4 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الماء والملح ونغطيه 15 دقيقة.
  add: [water 0.5 cup, salt 1 tsp]
  timer: 15
  skill: [simmer]
  cue: يطرى الفول ويجف الماء.
- do: نضيف الثوم والكزبرة ثم البيض، ونقلّب 4 دقائق.
  add: [garlic 2 (مهروس), cilantro 0.5 (مفرومة), egg 4]
  timer: 4
  skill: [scramble]
  cue: يتماسك البيض.
