title: ملاح الروب
aliases: [ملاح روب, ملاح أبيض, Mullah Rob]
about: ملاح من اللبن الرائب والويكة يُصب على العصيدة، وأصله من بوادي الرعاة.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: stew white
steps:
- do: نذبّل البصل في الزيت 8 دقائق.
  add: [onion 1 (مفروم ناعمًا), vegetable-oil 2 tbsp]
  timer: 8
  cue: يصير شفافًا.
- do: نخفق الزبادي مع الماء والدقيق وزبدة الفول السوداني، ونصبه على البصل ونحرّك 10 دقائق.
  add: [yogurt 600 g, water 1 cup, flour 1 tbsp or sorghum-flour, peanut-butter 2 tbsp optional]
  timer: 10
  skill: [cook-yogurt]
  cue: يغلي دون أن يتفصل.
- do: نرش الويكة مع الخفق، ونضيف الثوم والملح والفلفل الأسود ونطبخه 5 دقائق.
  add: [dried-okra 1 tbsp, garlic 2, salt 1 tsp, black-pepper 0.25 tsp]
  timer: 5
  cue: يثخن ويتماسك.
