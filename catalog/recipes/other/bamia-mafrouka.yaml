title: بامية مفروكة سودانية
aliases: [ملاح بامية مفروكة, مفروكة بامية, Bamia Mafrouka]
about: بامية خضراء تُفرك بالمفراكة الخشبية في مرق اللحم وتُؤكل بالكسرة.
course: main
serves: 4
minutes: {prep: 20, cook: 90}
picture: stew green
steps:
- do: نقلّب اللحم والبصل في الزيت، ونضيف الماء والملح ونغطيه على نار هادئة 70 دقيقة.
  add: [bone-in-lamb 600 g, onion 2 (مفروم), vegetable-oil 2 tbsp, water 1 l, salt 1.5 tsp]
  timer: 70
  skill: [simmer]
  cue: يلين اللحم.
- do: نرفع اللحم ونطبخ البامية في مرقه مكشوفة 15 دقيقة.
  add: [okra 500 g (مفرومة)]
  timer: 15
  cue: تلين وتبيضّ بذورها.
- do: نفركها بالمفراكة أو بمضرب يدوي حتى تتجانس.
  skill: [mash]
- do: نعيد اللحم مع الثوم والشبت والفلفل الأسود ونغليها 3 دقائق.
  add: [garlic 5 (مدقوق), dill 0.25, black-pepper 0.5 tsp]
  timer: 3
  cue: تفوح رائحة الثوم.
