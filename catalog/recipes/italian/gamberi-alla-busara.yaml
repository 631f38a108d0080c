title: روبيان بوزارا
aliases: [جمبري بالطماطم والثوم الإيطالي, Gamberi alla Busara]
about: من ترييستي على الأدرياتيكي، يُطهى بقشره ويؤكل باليد.
course: main
serves: 4
minutes: {prep: 10, cook: 22}
picture: saute red
steps:
- do: نقلّب الثوم والفلفل المجروش والبقسماط في زيت الزيتون على نار متوسطة دقيقتين.
  add: [garlic 3 (مفروم), chili-flakes 0.5 tsp, breadcrumb 2 tbsp optional, olive-oil 4 tbsp]
  timer: 2
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف الطماطم والماء والملح ونطهو 12 دقيقة.
  add: [canned-tomato 400 g (مهروسة), water 100 ml, salt 0.75 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف الروبيان ونغطي 6 دقائق، ثم نرش البقدونس وعصير الليمون.
  add: [jumbo-shrimp 800 g (منظف بقشره), parsley 3 tbsp, lemon-juice 1 tbsp]
  timer: 6
  skill: [simmer]
  cue: يحمرّ القشر ويصير اللحم معتمًا.
