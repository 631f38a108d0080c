title: طرب
aliases: [طرب مشوي, كفتة بالمنديل, Egyptian Tarb]
about: كفتة تُلف في منديل الضأن، فيذوب عليها فوق الفحم ويترك قشرة مقرمشة.
course: main
serves: 5
minutes: {prep: 35, cook: 20, wait: 30}
equipment: [شواية, أسياخ]
picture: grill brown finger
steps:
- do: ندعك اللحم بالبصل والبقدونس والملح والبهارات، ونبرّده 30 دقيقة.
  add: [minced-beef 700 g, onion 2 (مبشور ومعصور), parsley 0.5 (مفروم), salt 1.5 tsp, meat-spice 2 tsp]
  wait: 30
- do: نليّن المنديل في ماء دافئ مع الخل، ونفرده ونقطّعه مستطيلات.
  add: [caul-fat 300 g, vinegar 2 tbsp]
- do: نشكّل اللحم أصابع غليظة ونلف كلًا منها بالمنديل، ونشكّها في الأسياخ.
  skill: [skewer]
- do: نشويها على جمر هادئ 20 دقيقة مع التقليب، ونبعدها كلما اشتعل الدهن.
  timer: 20
  skill: [grill]
  cue: يقرمش المنديل ولا أثر للون الوردي.
