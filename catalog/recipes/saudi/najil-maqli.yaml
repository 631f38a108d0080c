title: ناجل مقلي
aliases: [حوت مقلي, سمك مقلي حجازي, Hijazi Fried Najil]
about: الناجل هامور البحر الأحمر المرقّط، يُقلى في مطاعم جدة وثول بالثوم والكمون.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 20, wait: 30}
picture: whole-fish golden
steps:
- do: نشرّح السمك وندعكه بالثوم والبهارات والملح وعصير الليمون، ونتركه في الثلاجة 30 دقيقة.
  add: [hamour 1.4 kg (ناجل صغير منظف), garlic 6 (مهروس), cumin 1 tbsp, coriander 2 tsp, salt 2 tsp, lemon-juice 3 tbsp]
  wait: 30
  skill: [marinate]
- do: نجففه ونعفره بالدقيق.
  add: [flour 60 g or rice-flour]
- do: نقليه في زيت غزير على 180 درجة 10 دقائق مع قلبه مرة.
  add: [vegetable-oil]
  timer: 10
  skill: [deep-fry]
  cue: يقرمش ويبيض داخله حتى الشوك.
