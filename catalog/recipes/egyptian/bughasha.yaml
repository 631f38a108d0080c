title: بغاشة
aliases: [بغاشة بالسكر, فطيرة بغاشة, Egyptian Boghasha]
about: فطيرة فارغة تُطوى على الهواء فتنتفخ قبة هشة، وتُسقى بالشربات.
course: sweet
serves: 4
minutes: {prep: 40, cook: 30, wait: 60}
equipment: [فرن]
picture: layered-pastry golden dome
steps:
- do: نعجن الدقيق والملح بالماء عجينًا لينًا مطاطًا، ونقسمه كرات ندهنها بالزيت ونريحها ساعة.
  add: [bread-flour 300 g, salt 0.25 tsp, water 190 ml, vegetable-oil 2 tbsp]
  wait: 60
  skill: [knead]
- do: نغلي السكر والماء وعصير الليمون 8 دقائق ونتركه يبرد.
  add: [sugar 1 cup, water 0.5 cup, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يصير قطرًا خفيفًا.
- do: نمط كل كرة حتى تشف ونرشها بالسمن المذاب، ثم نرفع أطرافها عاليًا ونطويها إلى الوسط لتحبس الهواء.
  add: [ghee 100 g or vegan-butter]
  skill: [stretch-dough]
- do: ننقلها دون ضغط إلى صينية ونخبزها في فرن مسخّن مسبقًا على 250 درجة 10 دقائق.
  timer: 10
  skill: [bake]
  cue: تنتفخ وتصير ذهبية هشة.
- do: نسقيها بقليل من القطر ونرشها بالسكر البودرة.
  add: [powdered-sugar 2 tbsp]
