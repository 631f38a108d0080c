title: شاي تاريك الماليزي
aliases: [تيه تاريك, الشاي المسحوب, Teh Tarik]
about: يُسكب من علو بين إبريقين حتى يرغو، ومن ذلك اسمه الشاي المسحوب.
course: drink
serves: 2
minutes: {prep: 5, cook: 4}
picture: hot-drink cream
steps:
- do: نغلي الشاي في الماء 4 دقائق.
  add: [tea 2 tbsp, water 480 ml]
  timer: 4
  skill: [infuse]
  cue: يصير ثقيلًا داكنًا.
- do: نصفيه على الحليب المكثف ونحرّك.
  add: [condensed-milk 4 tbsp or condensed-coconut-milk]
- do: نسكبه بحذر من إبريق إلى آخر فوق الحوض مرات حتى تعلوه رغوة.
