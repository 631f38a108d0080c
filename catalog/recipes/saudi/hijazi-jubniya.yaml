title: جبنية
aliases: [جبنية حجازية, Hijazi Jubniya]
about: أقراص من عجين الجبن تُقلى وتُسقى بالشيرة، من حلويات مكة القديمة.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 25, cook: 25, wait: 30}
picture: fried-sweet golden disc
steps:
- do: نغلي السكر والماء والهيل وعصير الليمون 10 دقائق ونبرّده.
  add: [sugar 300 g, water 180 ml, cardamom 3, lemon-juice 1 tsp]
  timer: 10
  skill: [syrup]
  cue: يثخن.
- do: نهرس الجبن ونعجنه بالبيض والدقيق والبيكنج باودر، ونتركه 30 دقيقة.
  add: [white-cheese 250 g (غير مملح), egg 1, flour 130 g, baking-powder 1 tsp]
  wait: 30
  skill: [mash]
- do: نشكله أقراصًا صغيرة ونقليها في زيت على 165 درجة 5 دقائق، ثم نغمسها في القطر.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
