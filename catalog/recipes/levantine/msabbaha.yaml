title: مسبحة
aliases: [مسبحة حمص, مشوشة, Msabbaha]
about: حمص دافئ يبقى أكثر حبه صحيحًا سابحًا في الطحينة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 15}
picture: dip cream
steps:
- do: نغلي الحمص في الماء 15 دقيقة.
  add: [cooked-chickpea 600 g, water 2 cup]
  timer: 15
  skill: [simmer]
  cue: يكاد يذوب بين الأصابع.
- do: نخفق الطحينة بعصير الليمون والثوم والملح ومغرفة صغيرة من ماء السلق.
  add: [tahini 120 g or sunflower-seed-butter, lemon-juice 4 tbsp, garlic 2 (مهروس), salt 0.75 tsp]
  skill: [whisk]
- do: نهرس ثلث الحمص فيها، ونقلّب الباقي صحيحًا.
  skill: [mash]
- do: نقدّمها دافئة بزيت الزيتون والكمون والبقدونس.
  add: [olive-oil 3 tbsp, cumin 0.5 tsp, parsley 0.25 (مفروم)]
