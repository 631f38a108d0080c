title: معروك رمضان
aliases: [معروك, معروك بالتمر, Maarouk]
about: خبز حلو بالمحلب تخبزه أفران سوريا في رمضان.
course: bread
labels: [ramadan]
serves: 8
minutes: {prep: 35, cook: 20, wait: 120}
equipment: [فرن]
picture: buns golden ring
steps:
- do: نعجن الدقيق والسكر والخميرة والمحلب والملح بالحليب الدافئ والزبدة حتى تصير العجينة حريرية.
  add: [flour 500 g, sugar 80 g, yeast 2.5 tsp, mahlab 1 tsp optional, salt 0.75 tsp, milk 300 ml or oat-milk, butter 70 g or vegetable-oil 60 ml]
  skill: [knead]
- do: نتركها تختمر 80 دقيقة.
  wait: 80
  skill: [proof]
- do: نفردها مستطيلين ونمدّ معجون التمر، ثم نلف كلًا منهما ونصل طرفيه حلقة.
  add: [date-paste 300 g]
  skill: [roll-dough, shape-dough]
- do: نتركهما 40 دقيقة، ثم ندهنهما بالبيضة ونرشّ السمسم.
  add: [egg 1 or oat-milk 2 tbsp, sesame 2 tbsp optional]
  wait: 40
- do: نخبزهما في فرن مسخَّن إلى 190 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: يصير الوجه بنيًا لامعًا.
