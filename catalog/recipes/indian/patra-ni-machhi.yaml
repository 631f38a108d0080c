title: باترا ني ماتشي
aliases: [زبيدي بورق الموز, Patra ni Machhi]
about: زبيدي بمعجون أخضر يُطهى بالبخار في ورق الموز، من أطباق أعراس البارسيين.
course: main
serves: 4
minutes: {prep: 25, cook: 15}
equipment: [خلاط, قدر بخار]
picture: fillet green
steps:
- do: نطحن جوز الهند والكزبرة الخضراء والنعناع والفلفل الأخضر والثوم والكمون والسكر مع عصير الليمون والملح معجونًا ثخينًا.
  add: [coconut 100 g (مبشور), cilantro 60 g, mint 20 g, green-chili 3, garlic 4, cumin-seed 1 tsp, sugar 2 tsp, lemon-juice 4 tbsp, salt 1.25 tsp]
  skill: [blend]
- do: نجفف السمك ونغطيه بالمعجون من الجهتين.
  add: [pomfret 700 g (شرائح)]
- do: نليّن ورق الموز بماء ساخن، ونطوي كل شريحة في قطعة منه ونربطها بالخيط.
  add: [banana-leaf 2 or baking-paper, twine]
- do: نطهوها فوق البخار مغطاة 15 دقيقة.
  timer: 15
  skill: [steam]
  cue: يتفتت السمك بالشوكة.
