title: مكرونة يمنية بالتونة
aliases: [مكرونة بالتونة يمنية, Yemeni Tuna Pasta]
about: عشاء سريع في بيوت الساحل، بتونة المكلا المعلبة والكمون والبسباس الأخضر.
course: main
serves: 4
minutes: {prep: 10, cook: 28}
picture: long-pasta red
steps:
- do: نسلق السباغيتي في ماء مغلي مملح 9 دقائق ونصفيها.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt 2 tsp]
  timer: 9
  skill: [boil-pasta]
  cue: تلين وتبقى متماسكة.
- do: نشوّح البصل والثوم والفلفل الحار في الزيت 6 دقائق.
  add: [onion 2 (مفروم), garlic 3, green-chili 2, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الطماطم ومعجونها والحوائج والملح ونسبّكها 10 دقائق.
  add: [tomato 3 (مفرومة), tomato-paste 2 tbsp, hawaij 2 tsp, salt 0.5 tsp]
  timer: 10
  skill: [reduce]
  cue: تثخن.
- do: نضيف التونة والسباغيتي والكزبرة الخضراء ونقلب 3 دقائق.
  add: [canned-tuna 2 (مصفاة), cilantro 0.25]
  timer: 3
  cue: تسخن وتتغلف بالصلصة.
