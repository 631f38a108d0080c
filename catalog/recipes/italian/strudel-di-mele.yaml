title: شترودل التفاح من ترينتينو
aliases: [سترودل التفاح, Strudel di Mele]
about: من وديان التفاح في الألب الإيطالية، يُمط عجينه حتى تُقرأ الكتابة من خلاله.
course: sweet
serves: 8
minutes: {prep: 50, cook: 40, wait: 45}
equipment: [فرن, مفرش قماش]
picture: layered-pastry golden finger
steps:
- do: نعجن الدقيق والماء الدافئ والزيت والملح حتى تنعم العجينة جدًا، ونغطيها 45 دقيقة.
  group: للعجين
  add: [bread-flour 200 g, water 110 ml, sunflower-oil 2 tbsp, salt pinch]
  wait: 45
  skill: [knead]
- do: نخلط التفاح والسكر والزبيب والصنوبر والقرفة وعصير الليمون.
  group: للحشوة
  add: [apple 800 g (شرائح رقيقة), sugar 70 g, raisin 60 g, pine-nut 30 g optional, cinnamon 1 tsp, lemon-juice 1 tbsp]
- do: نفرد العجين على المفرش ونمطه بظاهر اليدين حتى يشفّ، وندهنه بمعظم الزبدة ونرش البقسماط.
  add: [butter 80 g or vegan-butter (مذابة), breadcrumb 60 g]
  skill: [stretch-dough]
- do: نضع التفاح على طرفه ونلفه برفع المفرش، ونغلق الجانبين، ونضعه في صينية مبطنة بورق الزبدة وندهنه ببقية الزبدة.
  add: [baking-paper 1]
- do: نخبزه في فرن مسخّن مسبقًا على 190 درجة 40 دقيقة، ونرشه بسكر البودرة.
  add: [powdered-sugar 1 tbsp]
  timer: 40
  skill: [bake]
  cue: يصير ذهبيًا هشًا.
