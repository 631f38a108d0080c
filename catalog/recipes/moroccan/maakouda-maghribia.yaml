title: المعقودة المغربية
aliases: [معقودة البطاطس, Moroccan Maakouda]
about: أقراص بطاطس بالكمون تُغمس في خليط أصفر وتُقلى، وهي أرخص شطائر المدن العتيقة.
course: side
labels: [classic, ramadan]
serves: 5
minutes: {prep: 25, cook: 42, wait: 30}
picture: fritters golden disc
steps:
- do: نسلق البطاطس بقشرها 30 دقيقة، ثم نقشّرها ونهرسها.
  add: [potato 800 g, water]
  timer: 30
  skill: [boil, mash]
  cue: تدخلها السكين بسهولة.
- do: نخلطها بالثوم والكزبرة الخضراء والكمون والملح، ونشكّلها أقراصًا ونبرّدها 30 دقيقة.
  add: [garlic 3 (مهروس), cilantro 0.5 (مفرومة), cumin 2 tsp, salt 1 tsp]
  wait: 30
- do: نخفق الدقيق والبيكنج باودر والكركم والماء خليطًا يغلّف الملعقة.
  add: [flour 120 g or chickpea-flour, baking-powder 1 tsp optional, turmeric 0.5 tsp, water 170 ml]
  skill: [mix-batter]
- do: نغمس الأقراص ونقليها في زيت حرارته 180 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية من الوجهين.
