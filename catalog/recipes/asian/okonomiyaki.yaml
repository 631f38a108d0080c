title: أوكونومياكي
aliases: [فطيرة الملفوف اليابانية, Okonomiyaki]
about: فطيرة أوساكا السميكة، ملفوفها أكثر من عجينها.
course: main
serves: 2
minutes: {prep: 15, cook: 24}
picture: pancakes brown
steps:
- do: نخلط الدقيق والبيكنج باودر والملح والداشي والبيض.
  add: [flour 110 g or gluten-free-flour, baking-powder 0.5 tsp or gluten-free-baking-powder, salt 0.25 tsp, dashi 120 ml or water, egg 2]
  skill: [mix-batter]
- do: نضيف الملفوف والبصل الأخضر والروبيان.
  add: [cabbage 320 g (مفروم), green-onion 2, shrimp 100 g optional (مقطع)]
- do: نكوّم نصف الخليط في الزيت قرصًا بسمك 2 سم، ونطهوه مغطى على نار دون المتوسطة 6 دقائق لكل وجه، ثم نكرر.
  add: [vegetable-oil 2 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: يتحمر ولا يبقى عجين سائل في وسطه.
- do: ندهنه بصلصة التونكاتسو والمايونيز وننثر رقائق البونيتو.
  add: [tonkatsu-sauce 3 tbsp or ketchup, mayonnaise 2 tbsp optional, bonito-flakes 4 g optional]
