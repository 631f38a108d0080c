title: سلطة بالطحينية
aliases: [سلطة خضار بالطحينة, Tahini Salad]
about: خضار مفرومة في صلصة طحينة، تُحشى بها سندويشات الفلافل في فلسطين.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad cream
steps:
- do: نخفق الطحينة بعصير الليمون والماء والثوم والملح حتى تبيضّ.
  add: [tahini 5 tbsp or sunflower-seed-butter, lemon-juice 4 tbsp, water 2 tbsp, garlic 1 (مهروس), salt 0.75 tsp]
  skill: [whisk]
- do: نفرم الطماطم والخيار والبقدونس ناعمًا.
  add: [tomato 3, cucumber 3, parsley 0.25]
  skill: [chop]
- do: نقلّب الخضار بالصلصة ونقدّمها فورًا.
  skill: [dress]
