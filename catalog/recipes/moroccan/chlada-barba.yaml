title: سلطة الباربا بالكمون
aliases: [سلطة الشمندر المغربية, Moroccan Beet Salad]
about: الباربا هي الشمندر، وتُقدَّم مكعبات باردة ضمن صحون السلطات الصغيرة.
course: salad
serves: 4
minutes: {prep: 10, cook: 45, wait: 30}
picture: salad purple
steps:
- do: نسلق الشمندر بقشره في ماء يغمره 45 دقيقة والقدر مغطاة.
  add: [beet 600 g, water]
  timer: 45
  skill: [boil]
  cue: تبلغ السكين قلبه بسهولة.
- do: نبرّده تحت الصنبور ونقشّره ونقطعه مكعبات.
- do: نخلطه بالبصل والبقدونس وزيت الزيتون والخل والكمون والملح، ونبرّده 30 دقيقة.
  add: [red-onion 0.5 (مفروم), parsley 0.25, olive-oil 2 tbsp, vinegar 1.5 tbsp, cumin 0.5 tsp, salt 0.5 tsp]
  wait: 30
  skill: [dress]
