title: بروست سعودي
aliases: [بروست, دجاج بروستد, Saudi Broast]
about: دجاج مقرمش حار اشتهرت به جدة، ويُقلى في البيت في قدر مفتوح.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 30, wait: 240}
picture: cutlet golden
steps:
- do: ننقع الدجاج في الماء والخل والملح والثوم البودرة في الثلاجة 4 ساعات.
  add: [chicken 1.1 kg (ثماني قطع), water 3 cup, vinegar 3 tbsp, salt 1 tbsp, garlic-powder 2 tsp]
  wait: 240
  skill: [marinate]
- do: نخلط الدقيق والنشا والبهارات والملح. نقلب الدجاج فيها ثم نغمسه في ماء بارد ونعيده إليها.
  add: [flour 250 g or gluten-free-flour or rice-flour, cornstarch 70 g, paprika 1 tbsp, chili-powder 1 tsp, white-pepper 1 tsp, salt 1 tsp, water]
  skill: [bread-coat]
- do: نقليه على دفعتين في زيت على 165 درجة 15 دقيقة.
  add: [vegetable-oil]
  timer: 15
  skill: [deep-fry]
  cue: يقرمش وتبلغ حرارته عند العظم 74 درجة.
- do: نصفيه على شبك ونقدمه مع الثومية.
  add: [toum 0.5 cup optional]
