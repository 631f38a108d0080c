title: أجاد الخيار التايلندي
aliases: [مخلل خيار تايلندي سريع, Ajad]
about: خيار في قطر خل بارد يُقدم بجانب الساتيه ليخفف دسمه.
course: salad
serves: 4
minutes: {prep: 8, cook: 3, wait: 20}
picture: pickles green
steps:
- do: نغلي الخل والسكر والماء والملح 3 دقائق.
  add: [vinegar 100 ml, sugar 70 g, water 50 ml, salt 0.5 tsp]
  timer: 3
  cue: يصفو السائل.
- do: نتركه يبرد 20 دقيقة.
  wait: 20
- do: نصبه قبل الأكل على الخيار والشالوت والفلفل الأحمر.
  add: [cucumber 3 (شرائح), shallot 2 (حلقات), red-chili 1]
  skill: [quick-pickle]
