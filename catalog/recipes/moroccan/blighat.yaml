title: البليغات باللوز
aliases: [حلوى البلغة, Blighat]
about: معسّلة رمضانية تُطوى على شكل البلغة المغربية، وتطل منها عقدة اللوز.
course: sweet
serves: 12
minutes: {prep: 80, cook: 30, wait: 30}
picture: fried-sweet golden boat
steps:
- do: نعجن الدقيق والزبدة والخل والزعفران والملح وماء الزهر والماء عجينًا متماسكًا، ونريحه 25 دقيقة.
  add: [flour 350 g, butter 50 g or vegetable-oil, vinegar 1 tbsp, saffron pinch, salt pinch, orange-blossom-water 3 tbsp, water 120 ml]
  wait: 25
  skill: [knead]
- do: نعجن دقيق اللوز بالسكر والقرفة وماء الزهر، ونشكّله حبات بيضوية صغيرة.
  add: [almond-flour 220 g, sugar 80 g, cinnamon 0.5 tsp, orange-blossom-water 3 tbsp]
- do: نفرد العجين رقيقًا ونقطعه دوائر صغيرة، ونطوي جانبي كل دائرة على حبة لنصنع طرفًا مدببًا ونلصقه جيدًا.
  skill: [roll-dough, shape-dough]
- do: نقليها في زيت حرارته 160 درجة 6 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: تذهّب بالتساوي.
- do: نغمرها في العسل 5 دقائق ثم نصفيها.
  add: [honey 450 g]
  wait: 5
