title: سلطة الشمندر بالثوم
aliases: [سلطة شوندر, Levantine Beet Salad]
about: شمندر مسلوق بقشره حتى يحفظ لونه، يُتبَّل بالثوم والليمون.
course: salad
serves: 4
minutes: {prep: 10, cook: 45, wait: 20}
picture: salad purple
steps:
- do: نسلق الشمندر بقشره في ماء يغمره والقدر مغطاة 45 دقيقة.
  add: [beet 700 g, water]
  timer: 45
  skill: [boil]
  cue: تدخله السكين حتى القلب.
- do: نتركه يبرد 20 دقيقة، ثم نقشّره ونقطّعه مكعبات.
  wait: 20
  skill: [chop]
- do: نخلطه بالثوم والبقدونس وعصير الليمون وزيت الزيتون والملح.
  add: [garlic 1 (مهروس), parsley 0.5 (مفروم), lemon-juice 3 tbsp, olive-oil 3 tbsp, salt 0.75 tsp]
  skill: [dress]
