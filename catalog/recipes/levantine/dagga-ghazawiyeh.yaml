title: دقة غزاوية
aliases: [سلطة غزاوية, سلطة الزبدية, Dagga]
about: سلطة غزة الحارة، تُدق في زبدية فخار مع الشبت والفلفل الأخضر.
course: salad
serves: 4
minutes: {prep: 12}
equipment: [هاون]
picture: salad red
steps:
- do: ندق الثوم والفلفل الحار مع الملح في الهاون.
  add: [garlic 2, green-chili 2, salt 0.75 tsp]
  skill: [pound]
- do: نضيف الشبت مفرومًا وندقه حتى تفوح رائحته.
  add: [dill 0.5]
- do: نضيف الطماطم مقطعة وندقها دقًا خفيفًا.
  add: [tomato 5]
  skill: [chop]
- do: نضيف عصير الليمون ونغمر وجهها بزيت الزيتون.
  add: [lemon-juice 2 tbsp, olive-oil 4 tbsp]
  skill: [dress]
