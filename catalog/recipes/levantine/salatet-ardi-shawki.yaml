title: سلطة الأرضي شوكي
aliases: [أرضي شوكي بالحامض والثوم, Artichoke Salad]
about: قلوب خرشوف مسلوقة تُنقع في الثوم والليمون، من مازة الربيع.
course: salad
serves: 4
minutes: {prep: 10, cook: 15, wait: 20}
picture: salad green
steps:
- do: نسلق الخرشوف في ماء مع الملح 15 دقيقة.
  add: [artichoke 8 (قلوب منظفة), water, salt 1 tsp]
  timer: 15
  skill: [boil]
  cue: تدخله السكين بسهولة.
- do: نقطّعه أرباعًا ونقلّبه بالثوم وعصير الليمون وزيت الزيتون، ونتركه 20 دقيقة.
  add: [garlic 2 (مهروس), lemon-juice 4 tbsp, olive-oil 4 tbsp]
  wait: 20
  skill: [dress]
- do: ننثر عليه البقدونس.
  add: [parsley 0.25 (مفروم)]
