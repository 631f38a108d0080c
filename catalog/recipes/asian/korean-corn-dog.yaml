title: كورن دوغ كوري
aliases: [كورن دوج, كورندوق بالجبن, Korean Corn Dog]
about: عجينته مخمرة بلا ذرة، ويُرش بالسكر بعد القلي.
course: side
serves: 6
minutes: {prep: 25, cook: 15, wait: 60}
picture: fritters golden finger
steps:
- do: نخلط الدقيق والخميرة والسكر والملح والماء الدافئ عجينة لزجة، ونخمّرها ساعة.
  add: [flour 250 g, yeast 1.5 tsp, sugar 2 tbsp, salt 0.5 tsp, water 200 ml]
  wait: 60
  skill: [proof]
- do: نشك في كل عود من أعواد الشواء قطعة هوت دوغ وإصبع موزاريلا.
  add: [skewer 6, hot-dog 3 (بقري), mozzarella 180 g (أصابع باردة)]
- do: ندير العود في العجين حتى يتغطى، ثم ندحرجه في البانكو.
  add: [panko 90 g]
  skill: [bread-coat]
- do: نقليها في الزيت على 170 درجة 5 دقائق، ونرشها بالسكر ونزيّنها بالكاتشب.
  add: [vegetable-oil (للقلي), sugar 1 tbsp, ketchup 3 tbsp optional]
  timer: 5
  skill: [deep-fry]
  cue: ذهبية من كل جهة.
