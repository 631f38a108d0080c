title: تكة بحرينية
aliases: [تكة لومي, تكة باللومي, Bahraini Tikka]
about: قطع لحم صغيرة سوداء من كثرة اللومي، تُشوى في دكاكين المنامة والمحرق.
course: main
serves: 4
minutes: {prep: 30, cook: 8, wait: 240}
equipment: [شواية فحم]
picture: skewers dark
steps:
- do: نخلط اللحم باللومي والفلفل الأسود والبصل والزيت والملح، ونتركه في الثلاجة 4 ساعات.
  add: [lamb 800 g (مكعبات صغيرة), ground-dried-lime 2.5 tbsp, black-pepper 1.5 tsp, onion 1 (مبشور), vegetable-oil 2 tbsp, salt 1.75 tsp]
  wait: 240
  skill: [marinate]
- do: نشكه في الأعواد مع قطع اللية.
  add: [skewer 16, tail-fat 100 g]
  skill: [skewer]
- do: نشويه على جمر قوي 7 دقائق مع التقليب.
  timer: 7
  skill: [grill]
  cue: يتحمر الشحم وينضج اللحم.
- do: نقدمه على الخبز مع البصل الأخضر.
  add: [tannour-bread 4 optional, green-onion 4]
