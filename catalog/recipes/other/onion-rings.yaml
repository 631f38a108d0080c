title: حلقات البصل المقلية
aliases: [أونيون رينجز, حلقات بصل مقرمشة, Onion Rings]
about: حلقات عريضة يلين بصلها ويحلو داخل قشرة من البقسماط.
course: side
serves: 4
minutes: {prep: 20, cook: 12}
picture: fritters golden ring
steps:
- do: نقطّع البصل حلقات بعرض سنتيمتر ونقلّبها في النشا.
  add: [onion 2 (كبير), cornstarch 3 tbsp]
- do: نخفق الدقيق والملح والبابريكا بالماء الفوار، ونغمس الحلقات فيه ثم في البقسماط.
  add: [flour 120 g or gluten-free-flour, salt 0.75 tsp, paprika 1 tsp, sparkling-water 190 ml, panko 120 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليها على دفعات في زيت غزير على 180 درجة 3 دقائق.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
