title: بسباس عدني أحمر
aliases: [بسباس أحمر, معجون البسباس, Adeni Red Chili Paste]
about: معجون الفلفل المجفف الذي يعطي سمك عدن وصوانينها لونها.
course: sauce
serves: 12
minutes: {prep: 10, cook: 6, wait: 30}
equipment: [خلاط]
picture: sauce red
steps:
- do: ننزع بذور الفلفل المجفف وننقعه في ماء ساخن 30 دقيقة ثم نصفيه.
  add: [dried-chili 50 g (كبير خفيف الحرارة), water]
  wait: 30
  skill: [soak]
- do: نخلطه مع الثوم والكمون والملح والخل حتى ينعم.
  add: [garlic 8, cumin 2 tsp, salt 1.5 tsp, vinegar 5 tbsp]
  skill: [blend]
- do: نقلبه في الزيت على نار هادئة 6 دقائق، ونبرّده ونحفظه في الثلاجة أيامًا قليلة.
  add: [vegetable-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يغمق وينفصل الزيت.
