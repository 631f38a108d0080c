title: بودنج عدني
aliases: [بدنج, بودنغ عدني, Adeni Pudding]
about: حلوى بيض وحليب بالسكر المحروق، ورثتها عدن عن الإنجليز وأضافت إليها الهيل.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 15, cook: 55, wait: 240}
equipment: [فرن, خلاط]
picture: pudding golden disc
steps:
- do: نذيب السكر على نار متوسطة 8 دقائق ونصبه بحذر في القالب.
  add: [sugar 120 g]
  timer: 8
  skill: [caramel]
  cue: يصير كهرمانيًا.
- do: نخلط البيض والحليب المبخر والماء والسكر والهيل، ونصفي الخليط فوق الكراميل بعد أن يجمد.
  add: [egg 5, evaporated-milk 400 ml or coconut-milk, water 150 ml, sugar 100 g, ground-cardamom 0.5 tsp]
  skill: [blend]
- do: نضع القالب في صينية فيها ماء ساخن يبلغ نصفه، ونخبزه في فرن مسخّن مسبقًا على 160 درجة 45 دقيقة.
  timer: 45
  skill: [water-bath]
  cue: تتماسك أطرافه ويرتج وسطه قليلًا.
- do: نبرّده 4 ساعات ثم نقلبه.
  wait: 240
  skill: [set]
