title: صوابع زينب
aliases: [أصابع زينب المصرية, Sawabe Zeinab]
about: أصابع سميد تُلف على المبشرة فتتجوف وتُنقش، وتبقى مقرمشة بعد القطر.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 40, cook: 30, wait: 45}
picture: fried-sweet golden finger
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 400 g, water 220 ml, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يصير كثيفًا.
- do: نبسّ الدقيق والسميد والملح بالسمن، ونجمعها بالخميرة والسكر والماء الدافئ، ونخمّرها 45 دقيقة.
  group: للعجين
  add: [flour 250 g, fine-semolina 160 g, salt pinch, ghee 80 g or vegetable-oil, yeast 1 tsp, sugar 1 tbsp, water 170 ml]
  wait: 45
  skill: [rub-in, proof]
- do: نضغط قطعًا صغيرة على ظهر مبشرة مدهونة بالزيت وندحرجها لتلتف على نفسها.
  add: [vegetable-oil 1 tsp]
  skill: [shape-dough]
- do: نقليها في زيت غزير على 165 درجة 6 دقائق لكل دفعة، ثم نغمسها في القطر.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تصير ذهبية غامقة.
