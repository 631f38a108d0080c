title: عصيدة القرع الكورية
aliases: [هوباك جوك, Hobakjuk]
about: عصيدة شتوية حلوة يثخنها دقيق الأرز الدبق بلا حليب.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 26}
equipment: [خلاط]
picture: porridge orange
steps:
- do: نسلق القرع في الماء 20 دقيقة، ثم نطحنه بمائه.
  add: [pumpkin 800 g (مقشر ومقطع), water 600 ml]
  timer: 20
  skill: [boil, blend]
  cue: ينهرس بالشوكة.
- do: نذيب دقيق الأرز الدبق في الماء البارد ونصبه في القدر، ونحرّك على نار هادئة 6 دقائق.
  add: [glutinous-rice-flour 45 g, water 120 ml]
  timer: 6
  skill: [thicken]
  cue: تثخن وتلمع.
- do: نضيف السكر والملح وننثر بذور اليقطين.
  add: [sugar 3 tbsp, salt 0.5 tsp, pumpkin-seed 1 tbsp optional]
