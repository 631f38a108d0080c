title: سلطة الأرز بالطون المغربية
aliases: [شلاضة الروز, سلطة الحديقة, Moroccan Rice and Tuna Salad]
about: تتوسط صينية السلطة المشكلة في العزائم، وحولها أكوام الخضر المسلوقة.
course: salad
serves: 6
minutes: {prep: 25, cook: 27, wait: 30}
picture: salad white
steps:
- do: نسلق الأرز في ماء وفير مع الملح 15 دقيقة، ثم نشطفه بماء بارد ونصفيه.
  add: [rice 200 g, water, salt 1 tsp]
  timer: 15
  skill: [boil]
  cue: تلين الحبة.
- do: نسلق البطاطس والجزر والبيض في ماء يغمرها 12 دقيقة، ثم نصفيها ونقشّر البيض.
  add: [potato 2 (مكعبات), carrot 3 (مكعبات), egg 3 optional]
  timer: 12
  skill: [boil-eggs]
  cue: تلين الخضر.
- do: نخلط الأرز بالتونة والذرة والمايونيز، ونبرّده 30 دقيقة.
  add: [canned-tuna 2, corn 120 g, mayonnaise 4 tbsp or olive-oil 3 tbsp]
  wait: 30
- do: نتبّل الخضر بزيت الزيتون والخل والملح، ونرصّها حول الأرز مع أرباع البيض.
  add: [olive-oil 2 tbsp, vinegar 1 tbsp, salt 0.5 tsp]
  skill: [dress]
