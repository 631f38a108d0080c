title: سبايا
aliases: [سبايا يمنية, صبايا, Sabaya]
about: قريبة بنت الصحن، لكنها بلا خميرة فتخرج طبقاتها أرق وأكثر قرمشة.
course: sweet
serves: 6
minutes: {prep: 45, cook: 25, wait: 45}
equipment: [فرن]
picture: layered-pastry golden disc
steps:
- do: نعجن الدقيق والملح بالبيض والحليب حتى تنعم العجينة.
  add: [flour 400 g, salt 1 tsp, egg 2, milk 150 ml or water]
  skill: [knead]
- do: نقسمها كرات صغيرة ونغطيها 45 دقيقة.
  wait: 45
- do: نمط كل كرة حتى تشف، ونرصها في صينية مدهونة بالسمن، وندهن به كل طبقة.
  add: [ghee 150 g or vegan-butter]
  skill: [stretch-dough, layer]
- do: ننثر حبة البركة ونخبزها في فرن مسخّن مسبقًا على 210 درجات 25 دقيقة، ونقدمها بالعسل.
  add: [nigella 2 tsp, honey 120 g]
  timer: 25
  skill: [bake]
  cue: تقرمش وتتحمر.
