title: سلطة جرجير بالبصل والكمون
aliases: [سلطة السمك, Egyptian Rocket Salad]
about: جرجير بلدي عريض الورق، لا يُقدَّم السمك المشوي في مصر من دونه.
course: salad
serves: 4
minutes: {prep: 12}
picture: salad green
steps:
- do: نغسل الجرجير مرارًا ونجففه ونقطّعه خشنًا.
  add: [arugula 2]
  skill: [chop]
- do: ندعك البصل بالملح والكمون والخل حتى يلين.
  add: [red-onion 1 (شرائح رفيعة), salt 0.5 tsp, cumin 0.5 tsp, vinegar 1 tbsp]
- do: نجمعهما مع الطماطم وعصير الليمون والزيت لحظة التقديم.
  add: [tomato 2 (شرائح), lemon-juice 2 tbsp, olive-oil 1 tbsp]
  skill: [dress]
