title: كوكيز بحبيبات الشوكولاتة
aliases: [كوكيز, كوكيز أمريكي, Chocolate Chip Cookies]
about: أطرافه مقرمشة وقلبه طري، وتبريد عجينه يمنعه أن يسيح.
course: sweet
labels: [classic, kids]
serves: 10
minutes: {prep: 20, cook: 24, wait: 60}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نخلط الزبدة بالسكر البني والسكر، ثم بالبيض والفانيليا.
  add: [butter 115 g (مذابة وفاترة) or vegan-butter, brown-sugar 110 g, sugar 60 g, egg 1, vanilla 1 tsp]
- do: نضيف الدقيق والبيكربونات والملح، ثم حبيبات الشوكولاتة.
  add: [flour 200 g, baking-soda 0.5 tsp, salt 0.25 tsp, chocolate-chips 160 g]
- do: نكوّر العجين بحجم الجوزة ونبرّده ساعة.
  wait: 60
  skill: [shape-balls]
- do: نخبزه متباعدًا على دفعتين في فرن مسخّن على 180 درجة 12 دقيقة، ونتركه يتماسك في الصينية.
  timer: 12
  skill: [bake]
  cue: تتلون الحواف ويبقى الوسط طريًا.
