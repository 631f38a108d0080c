title: ليتشي فلان الفلبيني
aliases: [كريم كراميل فلبيني, Leche Flan]
about: أكثف من الكريم كراميل لأنه من الصفار وحده، ويُطهى بالبخار.
course: sweet
serves: 8
minutes: {prep: 15, cook: 46, wait: 240}
equipment: [قدر بخار]
picture: pudding golden oval
steps:
- do: نذيب السكر على نار هادئة 6 دقائق ونصبه في قالب معدني.
  add: [sugar 110 g]
  timer: 6
  skill: [caramel]
  cue: يصير ذهبيًا غامقًا.
- do: نحرّك صفار البيض والحليب المكثف والحليب المبخر وبشر الليمون الأخضر دون رغوة، ونصفيه فوق الكراميل.
  add: [egg-yolk 10, condensed-milk 395 g, evaporated-milk 350 ml, lime-zest 0.5 tsp]
- do: نغطيه بورق الألمنيوم ونطهوه على بخار هادئ 40 دقيقة.
  add: [foil 1]
  timer: 40
  skill: [steam]
  cue: تخرج السكين نظيفة.
- do: نبرّده 4 ساعات ونقلبه.
  wait: 240
