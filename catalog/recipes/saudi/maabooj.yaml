title: معبوج
aliases: [معبوج أخضر, معبوج كويتي, Maabooj]
about: فلفل وثوم مدقوقان، يوضع قليل منهما على طرف صحن المجبوس.
course: sauce
serves: 10
minutes: {prep: 10}
equipment: [خلاط]
picture: sauce green
steps:
- do: ننزع أعناق الفلفل الحار ونغسله مع الكزبرة الخضراء ونجففهما.
  add: [green-chili 120 g, cilantro 1]
- do: نخلطهما مع الثوم والملح وعصير الليمون والزيت خلطًا خشنًا، ونحفظه في الثلاجة 4 أيام على الأكثر.
  add: [garlic 6, salt 1 tsp, lemon-juice 3 tbsp, olive-oil 2 tbsp]
  skill: [blend]
