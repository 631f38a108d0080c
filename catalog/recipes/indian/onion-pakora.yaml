title: باكورا البصل
aliases: [بكورة, بهاجي البصل, باكورة, Onion Pakora]
about: شرائح بصل في دقيق الحمص، تُقلى في أيام المطر وعلى موائد إفطار رمضان.
course: side
serves: 4
minutes: {prep: 15, cook: 15, wait: 10}
picture: fritters golden
steps:
- do: نفرك البصل بالملح والفلفل الأخضر والكزبرة الخضراء، ونتركه 10 دقائق ليخرج ماؤه.
  add: [onion 3 (شرائح رفيعة), salt 1 tsp, green-chili 2 (مفروم), cilantro 15 g]
  wait: 10
- do: نضيف دقيق الحمص ودقيق الأرز والبهارات، ونرش من الماء ما يلصقها بالبصل فقط.
  add: [chickpea-flour 140 g, rice-flour 2 tbsp, ajwain 0.5 tsp, turmeric 0.25 tsp, chili-powder 0.5 tsp, water 3 tbsp]
  skill: [mix-batter]
- do: نسقط كتلًا صغيرة غير مضغوطة في زيت غزير على 175 درجة، ونقليها 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية غامقة مقرمشة.
