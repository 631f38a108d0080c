title: سحاوق أخضر
aliases: [زحاوق أخضر, سحوق, Zhug, Green Sahawiq]
about: أشد السحاوق حرارة، من البسباس الأخضر والكزبرة بلا طماطم.
course: sauce
serves: 8
minutes: {prep: 10}
equipment: [خلاط]
picture: sauce green
steps:
- do: ندق الثوم مع الكمون والهيل والملح.
  add: [garlic 4, cumin 1 tsp, ground-cardamom 0.25 tsp, salt 0.75 tsp]
  skill: [pound]
- do: نخلطه مع الفلفل الحار والكزبرة الخضراء والنعناع وعصير الليمون والماء خلطًا خشنًا، ونحفظه في الثلاجة.
  add: [green-chili 8, cilantro 2, mint 0.25, lime-juice 2 tbsp, water 3 tbsp]
  skill: [blend]
