title: قورمة سبزي إيرانية
aliases: [قرمه سبزي, خورش سبزي, Ghormeh Sabzi]
about: أشهر يخنات إيران، تُقلى أعشابها حتى تغمق ثم تُطبخ مع اللومي.
course: main
serves: 6
minutes: {prep: 30, cook: 170}
picture: stew green
steps:
- do: نحمّر البصل واللحم في الزيت مع الكركم 10 دقائق.
  add: [onion 1 (مفروم), lamb 700 g (مكعبات), vegetable-oil 2 tbsp, turmeric 1 tsp]
  timer: 10
  cue: يتحمر اللحم.
- do: نفرم البقدونس والكزبرة الخضراء والكراث ناعمًا، ونقليها في الزيت 20 دقيقة ونضيف ورق الحلبة في آخرها.
  add: [parsley 3, cilantro 2, baladi-leek 2, vegetable-oil 5 tbsp, kasuri-methi 1 tbsp]
  timer: 20
  skill: [chop, saute]
  cue: تصير خضراء داكنة.
- do: نضيفها إلى اللحم مع الماء ونغطيها على نار هادئة 100 دقيقة.
  add: [water 1.1 l]
  timer: 100
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف الفاصوليا واللومي والملح ونكمل 40 دقيقة، ونقدّمها مع الأرز.
  add: [cooked-kidney-bean 240 g, dried-lime 4 (مثقوب), salt 2 tsp, cooked-rice 900 g optional]
  timer: 40
  cue: يطفو زيت أخضر.
