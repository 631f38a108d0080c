title: قهوة القشر
aliases: [قشر, قشر يمني, Qishr]
about: شراب خفيف من قشور ثمرة البن المجففة مع الزنجبيل، يُشرب في صنعاء أكثر من البن نفسه.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 5, cook: 12, wait: 3}
picture: hot-drink golden
steps:
- do: نجرش قشر البن جرشًا خشنًا.
  add: [coffee-husk 40 g]
  skill: [pound]
- do: نغليه في الماء مع الزنجبيل والقرفة والهيل والسكر على نار هادئة 12 دقيقة.
  add: [water 1 l, ground-ginger 1 tsp, cinnamon-stick 1, cardamom 3, sugar 2 tbsp]
  timer: 12
  skill: [simmer]
  cue: يصير لونه كهرمانيًا.
- do: نتركه 3 دقائق ليركد، ثم نصفيه في الفناجين.
  wait: 3
