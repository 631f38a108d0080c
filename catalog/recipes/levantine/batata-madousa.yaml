title: بطاطا مهروسة بالثوم والزيت
aliases: [بطاطا مدعوسة, بطاطا ممعوسة, Batata Madousa]
about: بطاطا القرى في لبنان وسوريا، تُهرس بزيت الزيتون وتؤكل فاترة.
course: side
serves: 4
minutes: {prep: 10, cook: 25}
picture: dip yellow
steps:
- do: نسلق البطاطس في الماء 25 دقيقة ثم نقشّرها.
  add: [potato 800 g, water]
  timer: 25
  skill: [boil]
  cue: تتفتت بالشوكة.
- do: نهرسها مع الثوم وزيت الزيتون وعصير الليمون والملح.
  add: [garlic 2 (مهروس), olive-oil 5 tbsp, lemon-juice 2 tbsp, salt 1 tsp]
  skill: [mash]
- do: نفردها في صحن ونرشّ النعناع المجفف والبصل الأخضر.
  add: [dried-mint 1 tsp, green-onion 2 (مفروم)]
