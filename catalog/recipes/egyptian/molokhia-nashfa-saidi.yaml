title: ملوخية ناشفة صعيدي
aliases: [ملوخية ناشفة, إتر نوبي, Saidi Dried Molokhia]
about: مؤونة الشتاء في الصعيد والنوبة، ورق يُجفف في الظل ويُفرك عند الطبخ.
course: main
serves: 4
minutes: {prep: 10, cook: 15}
picture: soup dark
steps:
- do: نفرك الملوخية المجففة وننخلها.
  add: [dried-molokhia 60 g]
- do: نغلي المرق مع الطماطم والملح 6 دقائق.
  add: [chicken-stock 4 cup or meat-stock, tomato 1 (مبشورة), salt 1 tsp]
  timer: 6
  skill: [boil]
  cue: تذوب الطماطم.
- do: ننثر الملوخية مع الخفق، ونتركها على نار هادئة 5 دقائق.
  timer: 5
  skill: [whisk]
  cue: تثخن بلا كتل.
- do: نحمّر الثوم والكزبرة والشطة في السمن دقيقتين ونصبها عليها.
  add: [garlic 7 (مهروس), coriander 2 tsp, chili-powder 0.25 tsp optional, ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [tasha]
  cue: يصفرّ الثوم.
