title: عشار عدني
aliases: [عشار, عشار ليم, Adeni Lime Pickle]
about: مخلل الليم الحار الذي لا يُقدَّم الزربيان دونه.
course: sauce
serves: 20
minutes: {prep: 20, cook: 12, wait: 10080}
equipment: [برطمان معقم]
picture: pickles red
steps:
- do: نسلق الليمون في ماء يغمره 8 دقائق، ثم نجففه ونقطعه أرباعًا.
  add: [lime 500 g, water]
  timer: 8
  skill: [blanch]
  cue: يصفر قشره ويلين.
- do: نغلي الخل مع الثوم والفلفل الأحمر وحبة البركة والملح 4 دقائق.
  add: [vinegar 1.5 cup, garlic 8, kashmiri-chili 3 tbsp, nigella 2 tsp, salt 3 tbsp]
  timer: 4
  skill: [boil]
  cue: يذوب الملح.
- do: نكبس الليمون والجزر في البرطمان ونغمرهما بالخل، ونتركه في الثلاجة أسبوعًا.
  add: [carrot 2 (أعواد)]
  wait: 10080
  skill: [quick-pickle]
