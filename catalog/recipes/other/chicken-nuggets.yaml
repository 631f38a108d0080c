title: ناغتس الدجاج المنزلي
aliases: [ناجتس, نجتس دجاج, Chicken Nuggets]
about: لقم دجاج مفروم تُجمّد قليلًا ليسهل تغليفها.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 30, cook: 15, wait: 30}
picture: fritters golden oval
steps:
- do: نخلط الدجاج بالبصل البودرة والثوم البودرة والملح والنشا.
  add: [minced-chicken 500 g, onion-powder 1 tsp, garlic-powder 1 tsp, salt 1 tsp, cornstarch 2 tbsp]
- do: نشكّله لقمًا بسمك سنتيمتر ونجمّدها 30 دقيقة.
  wait: 30
- do: نغلّفها بالدقيق ثم البيض ثم البقسماط.
  add: [flour 60 g or rice-flour, egg 2, breadcrumb 140 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها على دفعات في زيت غزير على 175 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية ولا أثر للون الوردي.
