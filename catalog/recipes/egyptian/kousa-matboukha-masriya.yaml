title: كوسة مطبوخة بالحمص
aliases: [طبيخ كوسة مصري, كوسة بالصلصة, يخنة كوسا, إيدام كوسة, Egyptian Zucchini Stew]
about: طبيخ صيفي خفيف، يُختم بالنعناع المجفف والثوم.
course: main
serves: 4
minutes: {prep: 15, cook: 35}
picture: stew red
steps:
- do: نشوّح البصل والكوسا في الزيت 8 دقائق.
  add: [onion 1 (مفروم), zucchini 800 g (حلقات سميكة), vegetable-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يلمع لون الكوسا ويذبل البصل.
- do: نضيف الطماطم والمرق والحمص والملح والفلفل الأسود، ونغطيها على نار هادئة 22 دقيقة.
  add: [passata 1.5 cup, chicken-stock 1 cup or water, cooked-chickpea 200 g, salt 1.25 tsp, black-pepper 0.5 tsp]
  timer: 22
  skill: [simmer]
  cue: تلين الكوسا دون أن تتفتت.
- do: نضيف الثوم والنعناع ونتركها 3 دقائق.
  add: [garlic 3 (مهروس), dried-mint 1 tsp]
  timer: 3
  cue: تفوح رائحة النعناع.
