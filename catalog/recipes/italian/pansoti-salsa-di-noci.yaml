title: بانسوتي بصلصة الجوز
aliases: [رافيولي بصلصة عين الجمل, Pansoti with Walnut Sauce]
about: مثلثات منتفخة من ليغوريا تُحشى بالورقيات، واسمها مأخوذ من البطن.
course: main
serves: 4
minutes: {prep: 75, cook: 20, wait: 30}
equipment: [نشّابة, خلاط]
picture: dumplings cream triangle
steps:
- do: نعجن الدقيق والبيض والماء حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 300 g, egg 1, water 100 ml]
  wait: 30
  skill: [knead]
- do: نسلق السلق 5 دقائق ونعصره ونفرمه، ونخلطه بالريكوتا والبارميزان والبردقوش والملح.
  group: للحشوة
  add: [chard 500 g, ricotta 180 g, parmesan 40 g, marjoram 0.5 tsp, salt 0.5 tsp]
  timer: 5
  skill: [blanch]
  cue: تلين الأوراق.
- do: نفرد العجين رقيقًا ونقطعه مربعات ضلعها 7 سم، ونحشوها ونطويها مثلثات محكمة.
  skill: [fresh-pasta, seal-pastry]
- do: نطحن الجوز والثوم والحليب وزيت الزيتون والملح حتى تنعم الصلصة.
  group: للصلصة
  add: [walnut 130 g, garlic 1, milk 130 ml, olive-oil 3 tbsp, salt 0.25 tsp]
  skill: [blend]
- do: نسلق المثلثات في ماء مغلي مملح 4 دقائق، ونقلّبها في الصلصة مخففة بقليل من ماء السلق.
  timer: 4
  skill: [boil-pasta]
  cue: تطفو وتلين حوافها.
