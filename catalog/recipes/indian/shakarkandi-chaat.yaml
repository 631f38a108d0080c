title: شات البطاطا الحلوة
aliases: [شكركندي شات, Shakarkandi Chaat]
about: بطاطا مشوية بالليمون والملح الأسود، تُباع على عربات دلهي في الشتاء.
course: salad
serves: 4
minutes: {prep: 10, cook: 45}
equipment: [فرن]
picture: salad orange square
steps:
- do: نثقب البطاطا الحلوة ونشويها بقشرها في فرن محمّى على 210 درجات 45 دقيقة.
  add: [sweet-potato 700 g]
  timer: 45
  skill: [roast]
  cue: تدخلها السكين حتى القلب.
- do: نقشرها وهي دافئة ونقطعها مكعبات.
- do: نقلّبها مع عصير الليمون والبهارات والملح الأسود والكزبرة الخضراء.
  add: [lime-juice 3 tbsp, cumin 1 tsp, amchur 0.5 tsp, chili-powder 0.25 tsp, black-salt 0.75 tsp, cilantro 10 g]
  skill: [dress]
