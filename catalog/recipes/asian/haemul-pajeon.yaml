title: باجون بثمار البحر
aliases: [فطيرة البصل الأخضر الكورية, بان كيك كوري, Haemul Pajeon]
about: فطيرة الأيام الممطرة في كوريا، تُصف فيها عيدان البصل كاملة.
course: side
serves: 4
minutes: {prep: 15, cook: 16}
picture: pancakes golden
steps:
- do: نخلط الدقيق والنشا والملح والبيض والماء المثلج.
  add: [flour 130 g or gluten-free-flour or rice-flour, cornstarch 30 g, salt 0.5 tsp, egg 1 optional, water 200 ml]
  skill: [mix-batter]
- do: نصف نصف البصل الأخضر في الزيت الساخن، وننثر نصف الروبيان والحبار ونصب نصف الخليط.
  add: [green-onion 12, vegetable-oil 5 tbsp, shrimp 120 g (مقطع), squid 100 g (مقطع)]
- do: نقليها على نار متوسطة 4 دقائق لكل وجه، ونكرر مع الباقي.
  timer: 4
  skill: [pan-fry]
  cue: تتقرمش الحواف وينضج الروبيان.
- do: نغمسها في صلصة الصويا والخل.
  add: [soy-sauce 2 tbsp or coconut-aminos, rice-vinegar 1 tbsp]
