title: الشرمولة المغربية
aliases: [تتبيلة السمك المغربية, Moroccan Chermoula]
about: تتبيلة المغرب الأولى للسمك والخضر، أساسها الكزبرة والثوم والكمون.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 12}
equipment: [هاون]
picture: sauce green
steps:
- do: ندق الثوم مع الملح، ثم ندق معه الكزبرة الخضراء والبقدونس.
  add: [garlic 5, salt 1 tsp, cilantro 1 (مفرومة), parsley 0.5 (مفروم)]
  skill: [pound]
- do: نضيف البهارات وعصير الليمون وزيت الزيتون ونخلط، ونحفظها في الثلاجة.
  add: [paprika 1 tbsp, cumin 1 tbsp, chili-powder 0.25 tsp, lemon-juice 4 tbsp, olive-oil 5 tbsp]
