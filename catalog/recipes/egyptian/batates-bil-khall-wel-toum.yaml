title: بطاطس مسلوقة بالدقة
aliases: [سلطة بطاطس مصرية, Egyptian Potato Salad]
about: تُتبّل البطاطس وهي ساخنة بالخل والثوم والكمون، بلا مايونيز.
course: salad
serves: 4
minutes: {prep: 10, cook: 15}
picture: salad yellow
steps:
- do: نسلق البطاطس مكعبات في ماء مع الملح 15 دقيقة ونصفيها.
  add: [potato 700 g, salt 1.5 tsp]
  timer: 15
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نخلط الثوم والخل والزيت والكمون والشطة، ونقلّب فيها البطاطس ساخنة.
  add: [garlic 3 (مهروس), vinegar 2 tbsp, vegetable-oil 3 tbsp, cumin 1 tsp, chili-powder 0.25 tsp]
  skill: [dress]
- do: حين تفتر نضيف البقدونس والبصل الأخضر.
  add: [parsley 0.5 (مفروم), green-onion 2 (مفروم)]
