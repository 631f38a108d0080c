title: بانير بالبازلاء
aliases: [مطر بانير, ماتار بانير, Matar Paneer]
about: كاري بيتي من البنجاب، يُحمّر جبنه قليلًا ليحتفظ بشكله في المرق.
course: main
serves: 4
minutes: {prep: 15, cook: 35}
picture: curry red square
steps:
- do: نحمّر البانير في الزيت 4 دقائق ونرفعه.
  add: [paneer 300 g or tofu (مكعبات متماسكة), vegetable-oil 3 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: تشقرّ جوانبه.
- do: نشوّح الكمون والبصل ومعجون الزنجبيل والثوم في الزيت نفسه 8 دقائق.
  add: [cumin-seed 1 tsp, onion 2 (مبشور), ginger-garlic-paste 1 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الطماطم والبهارات والملح ونسبّك 8 دقائق.
  add: [tomato 3 (مبشورة), coriander 2 tsp, turmeric 0.5 tsp, kashmiri-chili 1 tsp, garam-masala 0.5 tsp, salt 1.25 tsp]
  timer: 8
  skill: [reduce]
  cue: تتماسك الصلصة.
- do: نضيف البازلاء والماء ونطهو 12 دقيقة، ونعيد البانير في آخرها.
  add: [green-pea 250 g, water 1.5 cup]
  timer: 12
  skill: [simmer]
  cue: تلين البازلاء.
