title: شريك مصري
aliases: [شوريك بالسكر, Egyptian Shoreik]
about: خبز حلو من أصابع متلاصقة يعلوها السكر، يُشترى في رجب والأعياد.
course: bread
serves: 8
minutes: {prep: 35, cook: 17, wait: 115}
equipment: [فرن]
picture: buns golden oval
steps:
- do: نعجن الدقيق والخميرة والسكر والملح والفانيليا بالحليب، ثم ندخل الزبدة ونعجن حتى يمط.
  add: [flour 500 g, yeast 2.5 tsp, sugar 90 g, salt 0.5 tsp, vanilla 1 tsp, milk 290 ml, butter 70 g]
  skill: [knead]
- do: نخمّره مغطى 75 دقيقة.
  wait: 75
  skill: [proof]
- do: نشكّله أصابع مدببة نلصق كل ثلاثة منها معًا، ونتركها 40 دقيقة.
  wait: 40
  skill: [shape-dough]
- do: ندهنها بالبيض ونرشها بالسكر والسمسم، ونخبزها في فرن مسخّن مسبقًا على 190 درجة 17 دقيقة.
  add: [egg 1 or milk 3 tbsp, sugar 2 tbsp, sesame 1 tbsp optional]
  timer: 17
  skill: [bake]
  cue: تصير بنية لامعة.
