title: آيس كريم الفانيليا المنزلي
aliases: [ايس كريم بدون ماكينة, جيلاتي فانيليا, No-Churn Vanilla Ice Cream]
about: الحليب المكثف يبقيه طريًا في المجمّد بلا آلة ولا تقليب.
course: sweet
labels: [classic, kids]
serves: 8
minutes: {prep: 15, wait: 480}
equipment: [خفاقة كهربائية]
picture: ice-cream cream
steps:
- do: نخلط الحليب المكثف بالفانيليا والملح.
  add: [condensed-milk 395 g, vanilla 2 tsp, salt pinch]
- do: نخفق الكريمة الباردة حتى تقف، ونقلّبها فيه برفق على دفعتين.
  add: [whipping-cream 500 ml]
  skill: [whip-cream, fold]
- do: نجمّده في علبة محكمة 8 ساعات.
  wait: 480
