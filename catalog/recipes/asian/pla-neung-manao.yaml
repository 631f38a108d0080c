title: سمك تايلندي بالليمون والثوم
aliases: [بلا نونغ ماناو, Thai Steamed Fish with Lime]
about: سمكة على البخار تُغمر بمرق حامض ثومه نيء.
course: main
serves: 3
minutes: {prep: 15, cook: 16}
equipment: [قدر بخار]
picture: whole-fish green
steps:
- do: نحز القاروص ونضع في بطنه عشبة الليمون، ونبخّره 14 دقيقة.
  add: [sea-bass 900 g (منظف), lemongrass 2 (مدقوقة)]
  timer: 14
  skill: [steam]
  cue: ينفصل اللحم عن الشوك.
- do: نغلي المرق والسكر دقيقتين.
  add: [chicken-stock 180 ml, sugar 1.5 tbsp]
  timer: 2
  cue: يذوب السكر.
- do: نضيف بعيدًا عن النار صلصة السمك وعصير الليمون الأخضر والثوم والفلفل الحار والكزبرة الخضراء، ونصبه على السمكة.
  add: [fish-sauce 3 tbsp, lime-juice 5 tbsp, garlic 8 (مفروم), birds-eye-chili 3, cilantro 0.5]
