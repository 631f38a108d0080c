title: بطاطس بالكمون الهندية
aliases: [جيرا آلو, Jeera Aloo]
about: بطاطس مسلوقة تُحمّر مع كثير من حب الكمون، بلا بصل ولا ثوم.
course: side
serves: 4
minutes: {prep: 10, cook: 35}
picture: vegetables yellow square
steps:
- do: نسلق البطاطس بقشرها 25 دقيقة، ثم نقشرها ونقطعها مكعبات حين تفتر.
  add: [potato 700 g]
  timer: 25
  skill: [boil]
  cue: تدخلها السكين دون أن تتفتت.
- do: نقلّب الكمون والفلفل الأخضر والزنجبيل في الزيت دقيقة.
  add: [cumin-seed 1 tbsp, green-chili 2, ginger 10 g (مفروم), vegetable-oil 3 tbsp]
  timer: 1
  cue: يغمق الكمون.
- do: نضيف البطاطس والبهارات والملح ونحمّر 8 دقائق، ثم ننثر الكزبرة الخضراء.
  add: [turmeric 0.5 tsp, coriander 1 tsp, amchur 1 tsp, salt 1 tsp, cilantro 10 g]
  timer: 8
  skill: [pan-fry]
  cue: تقرمش الحواف.
