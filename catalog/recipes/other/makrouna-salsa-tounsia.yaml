title: مقرونة بالصلصة التونسية
aliases: [مقرونة تونسية, مقرونة حارة بالدجاج, Tunisian Spicy Pasta]
about: صلصتها من معجون الطماطم المقلي طويلًا بالثوم والتابل والهريسة.
course: main
serves: 4
minutes: {prep: 10, cook: 60}
picture: short-pasta red
steps:
- do: نحمّر الدجاج في الزيت مع التابل والملح 7 دقائق.
  add: [chicken-drumstick 700 g, olive-oil 5 tbsp, tabil 1 tbsp, salt 1.5 tsp]
  timer: 7
  cue: يتحمر الجلد.
- do: نضيف معجون الطماطم والهريسة والثوم ونقلّب على نار هادئة 5 دقائق.
  add: [tomato-paste 4 tbsp, harissa 1 tbsp, garlic 5]
  timer: 5
  cue: ينفصل الزيت أحمر.
- do: نضيف الماء والغار والفلفل ونطبخها نصف مغطاة على نار هادئة 35 دقيقة.
  add: [water 3 cup, bay-leaf 2, green-chili 4]
  timer: 35
  cue: تثخن الصلصة وينفصل الدجاج عن العظم.
- do: نسلق المعكرونة في ماء وفير 10 دقائق، ثم نصفيها ونخلطها بالصلصة ونضع الدجاج فوقها.
  add: [penne 400 g or gluten-free-pasta]
  timer: 10
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
