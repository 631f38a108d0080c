title: ملاي تكا
aliases: [دجاج ملاي, مورغ ملاي كباب, Murgh Malai Tikka]
about: أسياخ دجاج بيضاء غير حارة، تتبيلتها من الكريمة والجبن والهيل.
course: main
serves: 4
minutes: {prep: 20, cook: 15, wait: 240}
equipment: [شواية, أسياخ]
picture: skewers cream
steps:
- do: نفرك الدجاج بمعجون الزنجبيل والثوم وعصير الليمون والملح.
  add: [chicken-breast 750 g (مكعبات كبيرة), ginger-garlic-paste 1.5 tbsp, lemon-juice 1 tbsp, salt 1.25 tsp]
- do: نخلط الزبادي والكريمة والجبن الكريمي والنشا والبهارات، ونغمر فيها الدجاج في الثلاجة 4 ساعات.
  add: [greek-yogurt 100 g, cooking-cream 80 ml, cream-cheese 50 g, cornstarch 1 tbsp, ground-cardamom 0.5 tsp, white-pepper 0.75 tsp, mace 0.25 tsp]
  wait: 240
  skill: [marinate]
- do: نشكّ القطع في الأسياخ ونترك بينها فراغًا صغيرًا.
  skill: [skewer]
- do: نشويها على نار متوسطة 14 دقيقة، ونقلبها وندهنها بالزبدة.
  add: [butter 25 g or vegetable-oil (ذائبة)]
  timer: 14
  skill: [grill]
  cue: تتنقّط بالذهبي وتبلغ حرارتها 74 درجة.
