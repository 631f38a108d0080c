title: أصابع الموزاريلا
aliases: [موزاريلا ستيكس, أصابع الجبن المقلية, Mozzarella Sticks]
about: تُغلّف مرتين وتُجمّد كي لا يتسرب جبنها في الزيت.
course: side
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 6, wait: 90}
picture: fritters golden finger
steps:
- do: نقطّع الجبن أصابع ونمررها في الدقيق.
  add: [mozzarella 350 g (قالب), flour 40 g or rice-flour]
- do: نغمسها في البيض ثم في البقسماط المخلوط بالأوريغانو، ونكرر ذلك مرة.
  add: [egg 2, breadcrumb 150 g or gluten-free-breadcrumb, oregano 1 tsp]
  skill: [bread-coat]
- do: نجمّدها 90 دقيقة.
  wait: 90
- do: نقليها على دفعات في زيت غزير على 180 درجة دقيقتين.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تصير ذهبية قبل أن يسيل الجبن.
