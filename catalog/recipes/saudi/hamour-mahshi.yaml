title: هامور محشي
aliases: [سمك محشي خليجي, Gulf Stuffed Hamour]
about: هامور كامل يُنزع شوكه ويُملأ بحشو البصل واللومي والزبيب للعزائم.
course: main
labels: [guests]
serves: 6
minutes: {prep: 50, cook: 60}
equipment: [فرن]
picture: whole-fish golden
steps:
- do: نشق السمك من البطن، ونمرر السكين على جانبي العمود الفقري ونقصه وننزعه مع الأضلاع دون قطع الجلد.
  add: [hamour 2.2 kg (سمكة كاملة منظفة)]
  skill: [debone]
- do: ندعكه بالبهارات والملح وعصير الليمون.
  add: [fish-spice 1.5 tbsp, salt 2.5 tsp, lemon-juice 3 tbsp]
- do: نشوّح البصل والثوم في الزيت 12 دقيقة، ونضيف الكزبرة الخضراء واللومي والزبيب.
  add: [onion 4 (مفروم), garlic 5, vegetable-oil 3 tbsp, cilantro 1, ground-dried-lime 1 tbsp, raisin 60 g]
  timer: 12
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نحشوه ونربطه بالخيط وندهنه بالزيت، ونشويه في فرن مسخَّن إلى 200 درجة 45 دقيقة.
  add: [twine, vegetable-oil 2 tbsp]
  timer: 45
  skill: [stuff, roast]
  cue: يتفتت أسمك جزء فيه بالشوكة.
