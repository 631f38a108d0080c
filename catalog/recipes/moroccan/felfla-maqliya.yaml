title: الفلفلة المقلية بالثوم
aliases: [فلفل مقلي مغربي, Moroccan Fried Peppers]
about: قرون فلفل تُقلى كاملة، وتوضع فوق صحن السمك أو العدس في المطاعم الشعبية.
course: side
serves: 4
minutes: {prep: 10, cook: 12}
picture: vegetables green
steps:
- do: نجفف الفلفل الرومي ونشق كل حبة شقًا صغيرًا.
  add: [green-bell-pepper 6 (طويل رقيق)]
- do: نقليه في الزيت بغطاء موارب على نار متوسطة 12 دقيقة مع التقليب.
  add: [vegetable-oil 6 tbsp]
  timer: 12
  skill: [pan-fry]
  cue: تنتفخ قشرته ويلين.
- do: نقشّره ونتبّله بالثوم والكمون والملح والخل.
  add: [garlic 1 (مهروس), cumin 0.5 tsp, salt 0.5 tsp, vinegar 2 tsp]
