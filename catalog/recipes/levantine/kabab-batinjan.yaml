title: كباب باذنجان حلبي
aliases: [كباب بانجان, Aleppo Eggplant Kebab]
about: قطع لحم وباذنجان تتناوب على السيخ، ثم تُكمر ليتشرب الباذنجان الدهن.
course: main
serves: 4
minutes: {prep: 25, cook: 35}
equipment: [شواية, أسياخ]
picture: skewers purple
steps:
- do: نخلط اللحم بالبهارات والملح، ونقسمه كرات بحجم الجوزة.
  add: [minced-lamb 600 g (بدهنه), allspice 1 tsp, aleppo-pepper 1 tsp, salt 1.5 tsp]
  skill: [shape-balls]
- do: نقطّع الباذنجان حلقات سميكة، ونشكّها بالتناوب مع اللحم.
  add: [eggplant 800 g (رفيع)]
  skill: [skewer]
- do: نشوي الأسياخ والطماطم على جمر متوسط 20 دقيقة مع التقليب.
  add: [tomato 4]
  timer: 20
  skill: [grill]
  cue: يسودّ قشر الباذنجان.
- do: نسحبها في قدر ونهرس الطماطم فوقها مع الماء، ونغطيها على نار هادئة 12 دقيقة.
  add: [water 0.5 cup]
  timer: 12
  skill: [simmer]
  cue: يذوب الباذنجان ولا أثر للون الوردي.
