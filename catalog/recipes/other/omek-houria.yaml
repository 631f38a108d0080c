title: أمك حورية
aliases: [امك حورية, سلاطة سفنارية, Omek Houria]
about: جزر مهروس بالهريسة والكروية، من مقبلات تونس الباردة.
course: salad
serves: 4
minutes: {prep: 10, cook: 25}
picture: dip orange
steps:
- do: نسلق الجزر 25 دقيقة ونصفيه جيدًا.
  add: [carrot 600 g (حلقات)]
  timer: 25
  skill: [boil]
  cue: ينهرس بالشوكة.
- do: نهرسه مع الثوم والهريسة والكراوية والخل والملح.
  add: [garlic 2, harissa 2 tsp, caraway 1 tsp (مطحونة), vinegar 1 tbsp, salt 0.75 tsp]
  skill: [mash]
- do: نقدّمه باردًا مع زيت الزيتون والزيتون والقبار.
  add: [olive-oil 3 tbsp, black-olive 8, caper 1 tbsp]
