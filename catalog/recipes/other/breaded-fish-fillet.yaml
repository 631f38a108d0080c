title: سمك بانيه
aliases: [سمك فيليه بانيه, فيليه بانيه, سمك بالبقسماط, سمك كرسبي, حوت باني, سمك مقرمش بالكعك, Breaded Fish Fillet]
about: فيليه أبيض في قشرة بقسماط مقرمشة، يقبل عليه الصغار.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 15, wait: 15}
picture: cutlet golden oval
steps:
- do: نتحسس السمك وننزع ما بقي من شوكه، ونقطعه قطعًا بحجم الكف وننشّفه، ثم نتبّله بعصير الليمون وبودرة الثوم والكمون والملح.
  add: [white-fish-fillet 600 g, lemon-juice 1 tbsp, garlic-powder 1 tsp, cumin 1 tsp, salt 1 tsp]
- do: نضع الدقيق في صحن، ونخفق البيض في آخر، ونخلط البقسماط بالبابريكا في ثالث.
  add: [flour 60 g or rice-flour, egg 2, breadcrumb 150 g or gluten-free-breadcrumb, paprika 1 tsp]
- do: نمرر كل قطعة على الصحون بهذا الترتيب ونكبس قشرتها باليد، ثم نبرّدها 15 دقيقة لتثبت.
  wait: 15
  skill: [bread-coat]
- do: نسخّن زيتًا بعمق 1 سم إلى 175 درجة، ونقلي القطع على دفعتين 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [pan-fry]
  cue: تتذهّب القشرة، ويبلغ الداخل 63 درجة ويصير أبيض معتمًا تفصله الشوكة بسهولة.
- do: نصفّيها على شبك كي لا يلين أسفلها، ونقدمها مع الليمون وصلصة التارتار.
  add: [lemon 1 optional, tartar-sauce 4 tbsp optional]
