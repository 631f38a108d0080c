title: سلطة البطاطا بالليمون والنعناع
aliases: [بطاطا متبلة, سلطة بطاطا لبنانية, Lebanese Potato Salad]
about: تُتبَّل البطاطا وهي دافئة فتتشرب الليمون والزيت.
course: salad
serves: 4
minutes: {prep: 12, cook: 25}
picture: salad yellow
steps:
- do: نسلق البطاطس بقشرها في الماء 25 دقيقة.
  add: [potato 800 g, water]
  timer: 25
  skill: [boil]
  cue: تدخلها السكين دون أن تتفتت.
- do: نقشّرها ونقطّعها، ونقلّبها دافئة بعصير الليمون وزيت الزيتون والثوم والملح.
  add: [lemon-juice 4 tbsp, olive-oil 4 tbsp, garlic 1 (مهروس), salt 1 tsp]
  skill: [dress]
- do: نضيف البقدونس والنعناع والبصل الأخضر مفرومة.
  add: [parsley 0.5, mint 0.25, green-onion 3]
  skill: [chop]
