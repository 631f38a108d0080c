title: بلطي مقلي
aliases: [سمك مقلي مصري, Egyptian Fried Tilapia]
about: سمك النيل بدقة الثوم والكمون، يُقلى بغلاف خفيف من الدقيق.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 22, wait: 30}
picture: whole-fish golden
steps:
- do: ندق الثوم والفلفل الحار مع الكمون والكزبرة والملح وعصير الليمون.
  add: [garlic 10, green-chili 1, cumin 1 tbsp, coriander 1 tsp, salt 2 tsp, lemon-juice 4 tbsp]
  skill: [pound]
- do: نشرّط السمك وندعكه بها من الداخل والخارج، ونبرّده 30 دقيقة.
  add: [tilapia 1.4 kg (منظف)]
  wait: 30
  skill: [marinate]
- do: نقلّبه في الدقيق وننفضه.
  add: [flour 1 cup or cornmeal]
- do: نقليه في زيت غزير على 180 درجة 5 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: يقرمش الجلد ويبيضّ داخل الشقوق.
