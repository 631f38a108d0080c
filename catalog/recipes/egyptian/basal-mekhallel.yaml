title: بصل مخلل مصري
aliases: [بصل قاورما مخلل, Egyptian Pickled Onions]
about: بصل صغير يتورد بالبنجر، يوضع على عربة الفول مع كل طبق.
course: side
serves: 10
minutes: {prep: 20, cook: 3, wait: 4320}
equipment: [برطمان معقم]
picture: pickles pink ball
steps:
- do: نقشّر البصل ونشق رأسه، ونضعه في البرطمان مع الشمندر وحبة البركة.
  add: [pearl-onion 500 g, beet 0.5 (شرائح), nigella 1 tsp]
- do: نغلي الماء والخل والملح والسكر 3 دقائق.
  add: [water 1.25 cup, vinegar 1.25 cup, salt 1.5 tbsp, sugar 2 tsp]
  timer: 3
  cue: يذوب الملح.
- do: نصبه دافئًا على البصل حتى يغمره، ونحفظه في الثلاجة 3 أيام قبل الأكل.
  wait: 4320
  skill: [quick-pickle]
