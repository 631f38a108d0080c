title: دجاج تايلندي بالريحان
aliases: [باد كرا باو, Pad Kra Pao]
about: غداء بانكوك السريع، يُقدم على الأرز وفوقه بيضة مقرمشة الحواف.
course: main
serves: 3
minutes: {prep: 10, cook: 10}
picture: saute brown
steps:
- do: ندق الثوم والفلفل الحار خشنًا.
  add: [garlic 6, birds-eye-chili 4]
  skill: [pound]
- do: نحرّكهما في الزيت، ونضيف الدجاج المفروم ونقلّب على نار قوية 6 دقائق.
  add: [vegetable-oil 2 tbsp, minced-chicken 450 g]
  timer: 6
  skill: [stir-fry]
  cue: لا أثر للون الوردي.
- do: نضيف صلصة المحار وصلصة السمك والسكر والماء، ثم الريحان التايلندي ونطفئ النار.
  add: [oyster-sauce 1.5 tbsp or coconut-aminos, fish-sauce 1 tbsp or salt 0.5 tsp, sugar 1 tsp, water 3 tbsp, thai-basil 1]
- do: نقلي البيض في الزيت الحامي دقيقتين، ليوضع فوق الطبق.
  add: [egg 3 optional, vegetable-oil 2 tbsp]
  timer: 2
  cue: تتقرمش حوافه.
- do: نقدم الدجاج ساخنًا فوق الأرز المطبوخ.
  add: [cooked-rice 500 g optional]
