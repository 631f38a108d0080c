title: غريبة اللوز المغربية
aliases: [غريبة معلكة, Moroccan Almond Ghriba]
about: غريبة بلا دقيق، مشققة من الخارج وطرية معلكة من الداخل.
course: sweet
labels: [eid]
serves: 10
minutes: {prep: 25, cook: 14}
equipment: [فرن]
picture: biscuits cream disc
steps:
- do: نخلط دقيق اللوز بالسكر وبشر الليمون والبيكنج باودر.
  add: [almond-flour 350 g, sugar 130 g, lemon-zest 2 tsp, baking-powder 1 tsp optional]
- do: نضيف البيض ومربى المشمش، ونجمعها عجينة لزجة.
  add: [egg 2, apricot-jam 1 tbsp]
- do: نكوّرها بيد مبللة بماء الزهر، ونغلفها بالسكر البودرة ونضغطها قليلًا على ورق الزبدة.
  add: [orange-blossom-water 1 tbsp, powdered-sugar 70 g, baking-paper 1]
  skill: [shape-balls]
- do: نخبزها في فرن مسخَّن إلى 175 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: تتشقق وتتماسك أطرافها.
