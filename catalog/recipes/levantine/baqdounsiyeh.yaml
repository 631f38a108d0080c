title: بقدونسية
aliases: [سلطة البقدونس بالطحينة, Baqdounsiyeh]
about: طحينة مثقلة بالبقدونس، ترافق السمك المقلي في فلسطين.
course: salad
serves: 4
minutes: {prep: 12}
picture: dip green
steps:
- do: نخفق الطحينة بعصير الليمون والثوم والملح، ونضيف الماء بالتدريج حتى تنعم.
  add: [tahini 120 g or sunflower-seed-butter, lemon-juice 4 tbsp, garlic 1 (مهروس), salt 0.5 tsp, water 5 tbsp]
  skill: [whisk]
- do: نجفف البقدونس ونفرمه ناعمًا.
  add: [parsley 2]
  skill: [chop]
- do: نقلّبه في الصلصة ونسقيها بزيت الزيتون.
  add: [olive-oil 1 tbsp]
