title: سلطة البرتقال والزيتون الأسود
aliases: [شلاضة الليمون والزيتون, Moroccan Orange and Olive Salad]
about: سلطة شتوية من مراكش تجمع حلاوة البرتقال وملوحة الزيتون المجعد.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad orange
steps:
- do: نقشّر البرتقال بالسكين حتى لبّه ونقطعه قطعًا، ونضيف الزيتون.
  add: [orange 4, black-olive 100 g (منزوع النوى)]
  skill: [chop]
- do: نخلط زيت الزيتون بالثوم والبهارات والملح والبقدونس، ونصبه على السلطة.
  add: [olive-oil 2 tbsp, garlic 0.5 (مهروس), cumin 0.25 tsp, paprika 0.5 tsp, salt pinch, parsley 0.25 (مفروم)]
  skill: [dress]
