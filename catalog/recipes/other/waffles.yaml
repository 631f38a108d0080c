title: وافل
aliases: [وافلز, عجينة الوافل, Waffles]
about: قليل من النشا في خليطه يبقي مربعاته مقرمشة.
course: breakfast
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 20}
equipment: [جهاز وافل]
picture: pancakes golden square
steps:
- do: نخلط الدقيق والنشا والسكر والبيكنج باودر والملح.
  add: [flour 200 g or gluten-free-flour, cornstarch 40 g, sugar 3 tbsp, baking-powder 2.5 tsp or gluten-free-baking-powder, salt 0.25 tsp]
- do: نخفق فيها البيض والحليب والزبدة.
  add: [egg 2 or applesauce 100 g or yogurt 100 g, milk 330 ml or rice-milk, butter 80 g (مذابة) or vegetable-oil]
  skill: [mix-batter]
- do: نصب الخليط على دفعات في الجهاز الساخن ونغلقه 5 دقائق.
  timer: 5
  cue: يهدأ البخار ويصير ذهبيًا.
- do: نقدّمه مع الفراولة والعسل.
  add: [strawberry 200 g optional, honey 3 tbsp optional]
