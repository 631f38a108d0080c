title: الكبدة المشرملة المغربية
aliases: [كبدة بالشرمولة, Moroccan Liver in Chermoula]
about: تُؤكل ساخنة طبقًا سريعًا أو باردة بين السلطات على مائدة رمضان.
course: main
serves: 4
minutes: {prep: 15, cook: 16}
picture: saute brown
steps:
- do: ننزع غشاء الكبدة ونقطعها مكعبات، ونحمّرها في زيت الزيتون على نار قوية 4 دقائق.
  add: [liver 500 g, olive-oil 4 tbsp]
  timer: 4
  skill: [brown]
  cue: يتغير لونها من كل جانب.
- do: نضيف الثوم والكزبرة الخضراء والبهارات والملح والماء، ونطهو على نار هادئة 10 دقائق.
  add: [garlic 4 (مهروس), cilantro 0.5 (مفرومة), paprika 2 tsp, cumin 1.5 tsp, salt 0.75 tsp, water 100 ml]
  timer: 10
  skill: [simmer]
  cue: لا أثر للون الوردي داخلها.
- do: نضيف الخل والليمون المخلل ونقلّب دقيقتين.
  add: [vinegar 1 tbsp, preserved-lemon 0.25 (مفروم)]
  timer: 2
  cue: تغلّف الصلصة القطع.
