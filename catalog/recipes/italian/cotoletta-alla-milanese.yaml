title: إسكالوب ميلانيز
aliases: [كوتوليتا, اسكالوب لحم بانيه, Cotoletta alla Milanese]
about: شريحة عجل مغلفة تُقلى في ميلانو بالزبدة المصفاة.
course: main
serves: 4
minutes: {prep: 15, cook: 16}
picture: cutlet golden
steps:
- do: ندق اللحم بسمك 1 سم ونشق أطرافه كي لا يتقوس.
  add: [veal 700 g (شرائح من الضلع)]
  skill: [pound]
- do: نغمسه في البيض ثم نكبسه في البقسماط.
  add: [egg 2 (مخفوق), breadcrumb 160 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليه في السمن على نار متوسطة 4 دقائق لكل وجه.
  add: [ghee 150 g or vegetable-oil]
  timer: 4
  skill: [pan-fry]
  cue: تصير القشرة ذهبية مقرمشة.
- do: نملّحه ونقدمه مع الليمون.
  add: [salt 0.75 tsp, lemon 1 optional]
