title: سلطة الفجل بالبرتقال
aliases: [شلاضة الفجل, Moroccan Radish and Orange Salad]
about: فجل مبشور يُعصر لتخف حدته، ثم يُحلّى بالبرتقال وماء الزهر.
course: salad
serves: 4
minutes: {prep: 15, wait: 15}
picture: salad pink
steps:
- do: نبشر الفجل ونرشه بالسكر، ونتركه 15 دقيقة ثم نعصره برفق.
  add: [radish 350 g, sugar 1 tbsp]
  wait: 15
  skill: [grate]
- do: نخلطه بالبرتقال وعصير الليمون وماء الزهر والملح، ونقدمه باردًا.
  add: [orange 2 (فصوص مقطعة), lemon-juice 1 tbsp, orange-blossom-water 1 tsp, salt pinch]
  skill: [dress]
