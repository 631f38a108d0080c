title: دمعة دجاج سودانية
aliases: [دمعة سودانية, دمعة جداد, Sudanese Damaa]
about: صلصة قوامها بصل كثير يذوب مع الطماطم، وهي رفيقة القراصة.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
picture: stew red
steps:
- do: نطبخ البصل في الزيت على نار متوسطة 15 دقيقة.
  add: [onion 4 (مفروم), vegetable-oil 5 tbsp]
  timer: 15
  skill: [saute]
  cue: يصير ذهبيًا طريًا.
- do: نضيف الدجاج والهيل والقرفة والملح ونقلّب 7 دقائق.
  add: [chicken-pieces 1 kg, cardamom 4, cinnamon-stick 1, salt 1.5 tsp]
  timer: 7
  cue: يتغير لونه.
- do: نضيف الطماطم ومعجون الطماطم والماء ونغطيه على نار هادئة 35 دقيقة.
  add: [tomato 3 (معصورة), tomato-paste 2 tbsp, water 1.5 cup]
  timer: 35
  skill: [stew]
  cue: ينفصل عن العظم.
- do: نضيف الثوم والكزبرة ونغليه 3 دقائق.
  add: [garlic 5, coriander 2 tsp]
  timer: 3
  cue: يطفو الزيت.
