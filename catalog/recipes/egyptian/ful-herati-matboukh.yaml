title: فول أخضر بالخضرة
aliases: [فول حراتي مطبوخ, فولية بالسلق, Egyptian Green Fava Stew]
about: طبخة آخر الشتاء في الريف، حين يكون الفول الحراتي غضًا في قرونه.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
equipment: [خلاط]
picture: stew green
steps:
- do: نشوّح البصل في الزيت 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يصير شفافًا.
- do: نضيف الفول والأرز والمرق والملح، ونطبخها على نار هادئة 25 دقيقة.
  add: [fresh-fava 600 g (مفصص), short-grain-rice 2 tbsp, meat-stock 3 cup or vegetable-stock, salt 1 tsp]
  timer: 25
  skill: [simmer]
  cue: تلين الحبات.
- do: نشوّح السلق والكزبرة الخضراء والشبت والثوم في الزيت 6 دقائق.
  add: [chard 1 (مفروم), cilantro 1, dill 0.5, garlic 6, vegetable-oil 2 tbsp]
  timer: 6
  cue: يجف ماء الورق.
- do: نطحنها مع قليل من المرق ونقلّبها في الفول، ونغليه 3 دقائق.
  timer: 3
  skill: [blend]
  cue: يصير المرق أخضر كثيفًا.
