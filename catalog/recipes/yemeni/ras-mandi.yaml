title: رأس مندي
aliases: [راس مندي, رؤوس مندي, Sheep Head Mandi]
about: رأس الخروف مكمورًا في التنور، يُباع في مطاعم المندي منذ الصباح الباكر.
course: main
serves: 4
minutes: {prep: 30, cook: 235, wait: 60}
equipment: [فرن]
picture: roast brown
steps:
- do: نفرك الرأس بالخل ونغسله، ونغليه في ماء وفير 15 دقيقة ثم نشطفه.
  add: [sheep-head 2 (مسلوخ ومنظف), vinegar 0.5 cup, water]
  timer: 15
  skill: [blanch]
  cue: تخرج رغوته.
- do: ندعكه بالثوم والبهارات والملح والزيت ونتركه في الثلاجة ساعة.
  add: [garlic 6 (مهروس), mandi-spice 1.5 tbsp, salt 2 tsp, vegetable-oil 2 tbsp]
  wait: 60
  skill: [marinate]
- do: نضعه على شبك فوق البصل والماء، ونسد الصينية بورق الألمنيوم، ونطهوه في فرن مسخّن مسبقًا على 170 درجة 210 دقائق.
  add: [onion 2 (حلقات سميكة), water 3 cup, foil 3]
  timer: 210
  skill: [sealed-roast]
  cue: ينفصل الخد عن العظم.
- do: نحمّره على 240 درجة 10 دقائق ونقدمه مع الليمون.
  add: [lime 2]
  timer: 10
  skill: [broil]
  cue: يتحمر سطحه.
