title: سلطة الفقوس بالزعتر
aliases: [خيار بالزعتر والسكر, Moroccan Cucumber Salad with Thyme]
about: سلطة فاسية صيفية حلوة من القثاء المبشور والزعتر البري.
course: salad
serves: 4
minutes: {prep: 10, wait: 30}
picture: salad green
steps:
- do: نقشّر القثاء ونبشره خشنًا ونصفي ماءه الزائد.
  add: [armenian-cucumber 500 g or cucumber]
  skill: [grate]
- do: نخلطه بالسكر وعصير الليمون والزعتر البري والملح، ونبرّده 30 دقيقة.
  add: [sugar 1.5 tbsp, lemon-juice 2 tbsp, dried-thyme 1 tsp, salt pinch]
  wait: 30
  skill: [dress]
