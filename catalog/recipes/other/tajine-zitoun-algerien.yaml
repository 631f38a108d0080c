title: طاجين الزيتون الجزائري
aliases: [طاجين زيتون, طاجين الزيتون بالدجاج والفطر, Tajine Zitoun]
about: دجاج وزيتون وجزر في مرق أصفر، يُقدّم في الأعراس الجزائرية بعد الشربة.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
picture: stew yellow
steps:
- do: نغلي الزيتون 8 دقائق ونصفيه.
  add: [green-olive 300 g (بلا نوى)]
  timer: 8
  skill: [blanch]
  cue: تخف ملوحته.
- do: نحمّر الدجاج والبصل والثوم في الزيت مع الكركم والفلفل الأسود والملح 10 دقائق.
  add: [chicken-pieces 1 kg, onion 1 (مفروم), garlic 2, vegetable-oil 3 tbsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, salt 0.5 tsp]
  timer: 10
  cue: يصير ذهبيًا.
- do: نضيف الماء والجزر والفطر والزيتون والغار، ونغطيه على نار هادئة 40 دقيقة.
  add: [water 2.5 cup, carrot 3 (حلقات), mushroom 150 g (أنصاف), bay-leaf 1]
  timer: 40
  skill: [stew]
  cue: ينفصل الدجاج عن العظم.
- do: نذيب النشا في عصير الليمون ونضيفه مع البقدونس ونغليه دقيقتين.
  add: [cornstarch 2 tsp, lemon-juice 2 tbsp, parsley 0.25]
  timer: 2
  cue: يثقل المرق.
