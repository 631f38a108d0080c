title: شربات الأفراح
aliases: [شربات ورد بالموز, Egyptian Wedding Sharbat]
about: شراب الورد الأحمر الذي يُبل في الخطوبة والنجاح، وتطفو فيه حلقات الموز.
course: drink
serves: 8
minutes: {prep: 8, cook: 8, wait: 60}
picture: cold-drink red
steps:
- do: نغلي السكر والماء والكركديه وعصير الليمون 8 دقائق.
  add: [sugar 250 g, water 1 cup, hibiscus 1 tbsp, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يصير شرابًا أحمر خفيفًا.
- do: نصفيه ونضيف ماء الورد، ونبرّده ساعة.
  add: [rose-water 2 tbsp]
  wait: 60
- do: نخففه بالماء المثلج، ونصبه على حلقات الموز.
  add: [water 1.5 l, banana 2]
