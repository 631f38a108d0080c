title: دجاج كافريال
aliases: [كافريال, دجاج غوا الأخضر, Chicken Cafreal]
about: دجاج بتتبيلة خضراء حامضة، وصل إلى غوا من مستعمرات البرتغال في أفريقيا.
course: main
serves: 4
minutes: {prep: 15, cook: 35, wait: 240}
equipment: [خلاط]
picture: grill green
steps:
- do: نطحن الكزبرة الخضراء والفلفل الأخضر والثوم والزنجبيل والبهارات مع الخل والملح.
  add: [cilantro 100 g, green-chili 4, garlic 8, ginger 25 g, cumin-seed 1 tsp, black-peppercorn 1 tsp, clove 4, cinnamon 0.5 tsp, vinegar 3 tbsp, salt 1.75 tsp]
  skill: [blend]
- do: نشرّط الدجاج ونغطيه بالمعجون، ونبرّده 4 ساعات.
  add: [chicken-thigh 1 kg (بالعظم)]
  wait: 240
  skill: [marinate]
- do: نحمّره في الزيت على نار متوسطة 5 دقائق لكل وجه.
  add: [vegetable-oil 3 tbsp]
  timer: 5
  skill: [pan-fry]
  cue: يغمق سطحه.
- do: نضيف ما بقي من التتبيلة والماء، ونغطي على نار هادئة 25 دقيقة، ونقدمه مع الليمون الأخضر.
  add: [water 0.5 cup, lime 1 optional]
  timer: 25
  skill: [simmer]
  cue: تلتصق الصلصة به وتبلغ حرارته 74 درجة.
