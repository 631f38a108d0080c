title: الحوت بالحمص والفلفل الأحمر
aliases: [سمك بالحمص المغربي, Moroccan Fish with Chickpeas]
about: طبق ليلة السبت عند يهود المغرب، مرقه أحمر بالبابريكا والثوم الكثير.
course: main
serves: 4
minutes: {prep: 15, cook: 42}
picture: tagine red
steps:
- do: نشوّح الفلفل الرومي والثوم والفلفل الحار المجفف في الزيت 7 دقائق.
  add: [red-bell-pepper 2 (شرائح), garlic 8, dried-chili 2, vegetable-oil 5 tbsp]
  timer: 7
  skill: [saute]
  cue: تذبل الشرائح.
- do: نضيف البهارات والملح والحمص والماء، ونطهو بغطاء موارب على نار هادئة 20 دقيقة.
  add: [paprika 1.5 tbsp, turmeric 0.5 tsp, salt 1.25 tsp, cooked-chickpea 400 g, water 400 ml]
  timer: 20
  skill: [simmer]
  cue: يحمرّ المرق ويقل.
- do: نضع السمك والكزبرة الخضراء، ونطهو 15 دقيقة ونحن نسقيه بالمرق.
  add: [white-fish-fillet 700 g, cilantro 1 (مفرومة)]
  timer: 15
  cue: يتفتت السمك بالشوكة.
