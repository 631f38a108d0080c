title: فراخ بانيه
aliases: [بانيه مصري, Egyptian Chicken Pane]
about: شرائح رقيقة تُنقع في ماء البصل قبل البقسماط، ورفيقتها المعكرونة بالصلصة.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 25, cook: 18, wait: 120}
picture: cutlet golden
steps:
- do: ندق الدجاج شرائح رقيقة، ونتبّله بماء البصل وعصير الليمون والملح والبهارات، ونبرّده ساعتين.
  add: [chicken-breast 600 g, onion 2 (مبشور ومصفى), lemon-juice 1 tbsp, salt 1.25 tsp, black-pepper 0.5 tsp, paprika 1 tsp]
  wait: 120
  skill: [pound, marinate]
- do: نمرر كل شريحة في الدقيق ثم البيض المخفوق ثم البقسماط ونضغط عليها.
  add: [flour 70 g or cornstarch, egg 2, breadcrumb 180 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها في زيت غزير على 175 درجة 3 دقائق لكل وجه، ونصفيها على شبكة.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية ولا أثر للون الوردي.
