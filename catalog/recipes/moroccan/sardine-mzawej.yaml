title: السردين المزوّج
aliases: [سردين مجوج, سردين معمر مقلي, Moroccan Married Sardines]
about: تُطبق سردينتان مفتوحتان على الشرمولة ثم تُقليان معًا، ومن هنا اسمه.
course: main
labels: [classic]
serves: 4
minutes: {prep: 40, cook: 18}
picture: fillet golden
steps:
- do: نقشّر السردين وننزع رؤوسه وأحشاءه، ونفتحه بالإبهام ونسحب شوكته ونبقي شطريه متصلين.
  add: [sardine 1 kg]
  skill: [clean-seafood, debone]
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون تتبيلة كثيفة.
  add: [cilantro 1 (مفرومة), garlic 5 (مهروس), paprika 1 tbsp, cumin 1 tbsp, chili-powder 0.25 tsp, salt 1 tsp, lemon-juice 3 tbsp]
- do: ندهن باطن سردينة بالتتبيلة ونطبق عليها أخرى بحجمها، ثم نمرر الزوج في الدقيق.
  add: [flour 100 g or cornmeal]
- do: نقليها على دفعات في زيت ساخن على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil 200 ml]
  timer: 3
  skill: [pan-fry]
  cue: تصير ذهبية مقرمشة.
