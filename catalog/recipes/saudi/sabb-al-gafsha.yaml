title: صب القفشة
aliases: [صب الگفشة, Sab al-Gafsha]
about: القفشة هي الملعقة في الكويت، وبها يُصب عجين دقيق النخي والبيض في الزيت.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 25, wait: 60}
picture: fried-sweet golden ball
steps:
- do: نخفق البيض والماء مع دقيق الحمص والدقيق والخميرة والهيل والزعفران، ونتركه ساعة.
  group: للعجين
  add: [egg 3, water 80 ml, chickpea-flour 120 g, flour 120 g, yeast 1.5 tsp, ground-cardamom 1 tsp, saffron pinch]
  wait: 60
  skill: [mix-batter, proof]
- do: نغلي السكر والماء وعصير الليمون 8 دقائق ونبرّده.
  group: للقطر والقلي
  add: [sugar 300 g, water 180 ml, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نصب العجين بالملعقة في زيت على 170 درجة ونقليه 4 دقائق، ثم نغمسه في القطر.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: ينتفخ ويصير ذهبيًا.
