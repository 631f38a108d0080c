title: سماقية غزاوية
aliases: [سماقية, سماقية غزة, Sumaghiyeh]
about: طبق أعراس غزة وعيد فطرها، لحم وسلق وحمص في منقوع السماق والطحينة.
course: main
serves: 6
minutes: {prep: 25, cook: 115, wait: 20}
picture: stew brown
steps:
- do: نحمّر اللحم والبصل في زيت الزيتون، ثم نضيف الماء ونطهو مغطى على نار هادئة 75 دقيقة.
  add: [stewing-beef 500 g (قطع صغيرة), onion 2 (مفروم), olive-oil 3 tbsp, water 1.25 l]
  timer: 75
  skill: [brown, simmer]
  cue: يطرى اللحم.
- do: ننقع السماق في الماء المغلي 20 دقيقة ونصفيه، ثم نخفق الدقيق في مائه بعد أن يبرد.
  add: [sumac 60 g, water 2 cup, flour 4 tbsp or cornstarch 2 tbsp]
  wait: 20
  skill: [infuse]
  cue: يصير الماء أحمر داكنًا.
- do: نضيف السلق والحمص إلى اللحم ونطهو 10 دقائق.
  add: [chard 500 g (مفروم), cooked-chickpea 240 g]
  timer: 10
  cue: يذبل السلق.
- do: ندق الثوم والفلفل الحار والشبت المجفف والملح، ونضيفها مع المنقوع ونحرّك على النار 15 دقيقة.
  add: [garlic 6, green-chili 2, dried-dill 1 tbsp, salt 2 tsp]
  timer: 15
  skill: [pound, thicken]
  cue: يثخن القوام.
- do: نضيف الطحينة إلى القدر ونحرّك على النار 3 دقائق، ثم نسكبها في صحون وتؤكل فاترة.
  add: [tahini 5 tbsp or sunflower-seed-butter]
  timer: 3
  cue: يتجانس اللون.
