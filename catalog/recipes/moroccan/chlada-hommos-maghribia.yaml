title: سلطة الحمص المغربية
aliases: [حمص مشرمل, Moroccan Chickpea Salad]
about: حمص دافئ بالبصل والكمون والبابريكا، يُقدَّم بين المقبلات الصغيرة.
course: salad
serves: 4
minutes: {prep: 10, cook: 5}
picture: beans orange
steps:
- do: نقلّب الحمص في زيت الزيتون مع الثوم والبهارات والملح 5 دقائق.
  add: [cooked-chickpea 480 g, olive-oil 3 tbsp, garlic 1 (مهروس), cumin 1 tsp, paprika 1 tsp, salt 0.5 tsp]
  timer: 5
  skill: [saute]
  cue: يسخن ويتلون بالتوابل.
- do: نخلطه بالبصل والكزبرة الخضراء وعصير الليمون.
  add: [red-onion 0.5 (مفروم), cilantro 0.5 (مفرومة), lemon-juice 2 tbsp]
  skill: [dress]
