title: كبانة
aliases: [كبانة ذرة, كبان, Yemeni Kubana Cornbread]
about: خبز سميك من دقيق الذرة الشامية بحبة البركة، يُقدَّم مع قهوة القشر.
course: bread
serves: 6
minutes: {prep: 12, cook: 30, wait: 45}
equipment: [فرن]
picture: cake yellow disc
steps:
- do: نخلط دقيق الذرة والدقيق والخميرة والسكر والملح بالبيض والحليب ومعظم السمن.
  add: [cornmeal 250 g, flour 120 g, yeast 2 tsp, sugar 2 tbsp, salt 1 tsp, egg 2, milk 300 ml or water, ghee 80 g or vegetable-oil]
  skill: [mix-batter]
- do: نصبه في صينية مدهونة بباقي السمن وننثر حبة البركة، ونتركه 45 دقيقة.
  add: [nigella 2 tsp]
  wait: 45
  skill: [proof]
- do: نخبزه في فرن مسخّن مسبقًا على 190 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: يتحمر ويخرج العود جافًا.
