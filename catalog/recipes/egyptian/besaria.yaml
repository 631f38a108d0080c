title: بساريا مقلية
aliases: [بسارية, Egyptian Fried Whitebait]
about: سمك بطول الإصبع يُقلى كاملًا ويؤكل بشوكه في مدن البحيرات.
course: side
serves: 4
minutes: {prep: 15, cook: 12}
picture: fries golden
steps:
- do: نشطف السمك ونصفيه جيدًا، ونتبّله بالثوم والكمون والملح.
  add: [whitebait 600 g, garlic 4 (مهروس), cumin 2 tsp, salt 1.25 tsp]
- do: نقلّبه في الدقيق والشطة، ونهزه في مصفاة ليسقط الزائد.
  add: [flour 1 cup or cornmeal, chili-powder 0.5 tsp]
- do: نقليه في زيت غزير على 185 درجة 3 دقائق لكل دفعة، ونقدّمه مع الليمون.
  add: [vegetable-oil, lemon 2 optional]
  timer: 3
  skill: [deep-fry]
  cue: يصير ذهبيًا يتكسر.
