title: سلطة الحامض والبقدونس
aliases: [شلاضة الحامض والمعدنوس, Moroccan Lemon and Parsley Salad]
about: سلطة لاذعة من لب الليمون والبصل، تؤكل لقمًا صغيرة مع الشواء الدسم.
course: salad
serves: 4
minutes: {prep: 15, wait: 30}
picture: salad green
steps:
- do: نقشّر الليمون حتى لبّه ونقطعه مكعبات، وننقعه في الماء والملح 30 دقيقة ثم نصفيه.
  add: [lemon 3, water 300 ml, salt 1 tsp]
  wait: 30
  skill: [soak]
- do: نخلطه بالبصل والبقدونس وزيت الزيتون والكمون.
  add: [red-onion 1 (مفروم), parsley 1 (مفروم), olive-oil 2 tbsp, cumin 0.5 tsp]
  skill: [dress]
