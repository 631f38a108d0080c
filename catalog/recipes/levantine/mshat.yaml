title: مشاط الزهرة
aliases: [مشاط, عجة الزهرة, Mshat]
about: أقراص فلسطينية من القرنبيط المسلوق والبيض والكمون.
course: side
serves: 4
minutes: {prep: 15, cook: 28}
picture: fritters golden disc
steps:
- do: نسلق القرنبيط في الماء 8 دقائق، ثم نصفيه ونفرمه خشنًا.
  add: [cauliflower 600 g, water]
  timer: 8
  skill: [boil]
  cue: يلين.
- do: نخفق البيض والدقيق مع البصل والبقدونس والثوم والكمون والملح، ونضيف القرنبيط.
  add: [egg 4, flour 90 g or chickpea-flour, onion 1 (مفروم), parsley 0.5 (مفروم), garlic 2 (مهروس), cumin 1.5 tsp, salt 1 tsp]
  skill: [mix-batter]
- do: نسكب ملاعق منه في الزيت الساخن ونبسطها، ونقليها 3 دقائق لكل وجه.
  add: [vegetable-oil 6 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تتحمر ويتماسك وسطها.
