title: سيف هندي مقرمش
aliases: [شعيرية الحمص المقرمشة, Besan Sev]
about: خيوط مقلية من دقيق الحمص، تؤكل وحدها وتُنثر فوق أطباق الشات.
course: side
serves: 8
minutes: {prep: 20, cook: 15}
equipment: [مكبس بثقوب دقيقة]
picture: fritters yellow threads
steps:
- do: ننخل دقيق الحمص مع البهارات والملح كي لا تنسد الثقوب.
  add: [chickpea-flour 250 g, turmeric 0.25 tsp, chili-powder 0.5 tsp, ajwain 0.5 tsp (مطحونة), salt 1 tsp]
- do: نضيف الزيت ثم الماء تدريجيًا حتى نحصل على عجينة طرية لزجة، ونملأ بها المكبس.
  add: [vegetable-oil 2 tbsp, water 130 ml]
- do: نكبسها بحركة دائرية طبقة واحدة فوق زيت غزير على 175 درجة، ونقليها دقيقتين ونقلبها مرة.
  add: [vegetable-oil (للقلي)]
  timer: 2
  skill: [pipe-fry]
  cue: يسكن الأزيز وتبقى صفراء.
- do: نصفيها، وحين تبرد نكسرها ونحفظها في علبة محكمة.
