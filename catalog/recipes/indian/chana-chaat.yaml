title: شات الحمص
aliases: [تشانا شات, سلطة الحمص الهندية, Chana Chaat]
about: سلطة حمص وبطاطس حامضة حارة، ثابتة على موائد الإفطار في دلهي القديمة.
course: salad
serves: 4
minutes: {prep: 15, cook: 10}
picture: salad golden
steps:
- do: نسلق مكعبات البطاطس 10 دقائق ونصفيها لتبرد.
  add: [potato 2 (مكعبات صغيرة)]
  timer: 10
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نخلطها بالحمص والبصل الأحمر والطماطم والفلفل الأخضر والكزبرة الخضراء.
  add: [cooked-chickpea 480 g (مصفى), red-onion 1 (مفروم), tomato 2 (مفرومة), green-chili 1, cilantro 15 g]
- do: نتبّل بعصير الليمون والكمون ومسحوق المانجو والملح الأسود، وننثر الرمان.
  add: [lemon-juice 3 tbsp, cumin 1 tsp, amchur 1 tsp, black-salt 1 tsp, pomegranate 50 g optional]
  skill: [dress]
