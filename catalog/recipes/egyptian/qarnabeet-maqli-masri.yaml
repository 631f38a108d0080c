title: قرنبيط مقلي بالخلطة
aliases: [قرنبيط مقلي مصري, Egyptian Battered Cauliflower]
about: زهرات تُسلق بالكمون ثم تُغمس في عجينة بالثوم والخضرة وتُقلى.
course: side
serves: 5
minutes: {prep: 20, cook: 22}
picture: fritters golden
steps:
- do: نسلق زهرات القرنبيط مع الكمون 5 دقائق ونصفيها جيدًا.
  add: [cauliflower 1, cumin 1 tsp]
  timer: 5
  skill: [blanch]
  cue: تلين قليلًا وتبقى صلبة الساق.
- do: نخفق البيض والدقيق والماء مع الثوم والكزبرة الخضراء ومعجون الطماطم والملح والكمون.
  add: [egg 2, flour 1 cup or chickpea-flour, water 0.5 cup, garlic 4 (مهروس), cilantro 0.5 (مفرومة), tomato-paste 1 tbsp, salt 1.25 tsp, cumin 1 tsp]
  skill: [mix-batter]
- do: نغمس الزهرات ونقليها في زيت غزير على 180 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
