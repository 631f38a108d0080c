title: البطاطس المشرملة
aliases: [سلطة البطاطس المغربية, Moroccan Potato Salad]
about: تُتبَّل البطاطس وهي دافئة فتتشرب الثوم والكمون والليمون.
course: salad
serves: 4
minutes: {prep: 12, cook: 12}
picture: salad yellow
steps:
- do: نسلق البطاطس في ماء مع الملح 12 دقيقة ثم نصفيها.
  add: [potato 700 g (مكعبات), water, salt 1.5 tsp]
  timer: 12
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نخلط زيت الزيتون وعصير الليمون والثوم والكزبرة الخضراء والبهارات.
  add: [olive-oil 4 tbsp, lemon-juice 2 tbsp, garlic 1 (مهروس), cilantro 0.5 (مفرومة), cumin 1 tsp, paprika 1 tsp]
- do: نقلّب فيها البطاطس الدافئة برفق مع الزيتون.
  add: [green-olive 50 g]
  skill: [dress]
