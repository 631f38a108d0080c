title: سلطة كاتشومبر
aliases: [كشمبر, سلطة هندية, Kachumber]
about: سلطة مفرومة بلا زيت، ترافق الكاري والمشويات في أنحاء الهند.
course: salad
serves: 4
minutes: {prep: 12}
picture: salad red
steps:
- do: نفرم الخيار والطماطم والبصل الأحمر مكعبات صغيرة، والفلفل الأخضر والكزبرة الخضراء ناعمًا.
  add: [cucumber 3, tomato 3, red-onion 1, green-chili 1, cilantro 15 g]
  skill: [chop]
- do: نتبّلها قبل التقديم مباشرة بعصير الليمون والكمون والملح.
  add: [lemon-juice 2 tbsp, cumin 0.5 tsp, salt 0.75 tsp]
  skill: [dress]
