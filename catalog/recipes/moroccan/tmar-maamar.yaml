title: التمر المعمّر بعقدة اللوز
aliases: [تمر محشي مغربي, Moroccan Stuffed Dates]
about: يُستقبل به العروسان مع الحليب، وأفخره ما كان من مجهول تافيلالت.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 25}
picture: sweet-bites brown oval
steps:
- do: نعجن دقيق اللوز بالسكر البودرة وماء الزهر والزبدة.
  add: [almond-flour 150 g, powdered-sugar 60 g, orange-blossom-water 1.5 tbsp, butter 10 g or coconut-oil]
- do: نشق التمر طوليًا وننزع نواه.
  add: [date 24]
- do: نضع في كل تمرة إصبعًا من العجينة ونحزّه بظهر السكين، ونمرر وجهه في السكر.
  add: [sugar 2 tbsp]
