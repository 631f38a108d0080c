title: سلطة بنجر بالخل
aliases: [بنجر مسلوق بالثوم, Egyptian Beet Salad]
about: من صحون السلطات الصغيرة التي تسبق السمك والمشويات في المطاعم المصرية.
course: salad
serves: 4
minutes: {prep: 10, cook: 45, wait: 30}
picture: salad purple
steps:
- do: نسلق الشمندر بقشره في ماء يغمره والقدر مغطاة 45 دقيقة.
  add: [beet 600 g]
  timer: 45
  skill: [boil]
  cue: تبلغ السكين قلبه بسهولة.
- do: نقشّره ونقطّعه، ونتبّله بالثوم والخل والزيت والملح والكمون.
  add: [garlic 2 (مهروس), vinegar 2 tbsp, vegetable-oil 1 tbsp, salt 0.5 tsp, cumin 0.5 tsp]
  skill: [dress]
- do: نبرّده 30 دقيقة وننثر البقدونس.
  add: [parsley 2 tbsp]
  wait: 30
