title: مفركة البطاطس المصرية
aliases: [بطاطس مهروسة بالبيض, بطاطس بالبيض والسمنة, بيض بالبطاطس, Egyptian Potato and Egg Mash]
about: بطاطس مسلوقة تُدعك في السمن مع البيض، من حشوات ساندويتشات الصباح.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 28}
picture: eggs yellow
steps:
- do: نسلق البطاطس مقشرة مقطعة 18 دقيقة ونصفيها.
  add: [potato 4]
  timer: 18
  skill: [boil]
  cue: تدخلها الشوكة بسهولة.
- do: نهرسها خشنة في مقلاة مع السمن والملح والكمون والفلفل الأسود، ونقلّبها 5 دقائق.
  add: [ghee 2 tbsp or vegetable-oil, salt 1 tsp, cumin 0.5 tsp, black-pepper 0.25 tsp]
  timer: 5
  skill: [mash]
  cue: تتحمر في مواضع.
- do: نكسر البيض عليها ونقلّب 4 دقائق، ثم ننثر البقدونس.
  add: [egg 4, parsley 2 tbsp (مفروم)]
  timer: 4
  skill: [scramble]
  cue: يتماسك البيض تمامًا.
