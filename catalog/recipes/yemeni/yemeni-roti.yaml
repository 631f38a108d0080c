title: روتي يمني
aliases: [روتي, خبز روتي, Yemeni Roti Loaves]
about: الروتي في اليمن رغيف قالب طويل طري، عرفته أفران عدن أيام الإنجليز.
course: bread
serves: 6
minutes: {prep: 25, cook: 18, wait: 105}
equipment: [فرن, قوالب مستطيلة صغيرة]
picture: loaf golden finger
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت حتى تنعم العجينة.
  add: [bread-flour 500 g, yeast 2 tsp, sugar 1 tbsp, salt 1.5 tsp, water 320 ml, vegetable-oil 2 tbsp]
  skill: [knead]
- do: نغطيها ساعة حتى تتضاعف.
  wait: 60
  skill: [proof]
- do: نلفها أصابع طويلة ونضعها في قوالب مدهونة بالزيت، ونتركها 45 دقيقة.
  add: [vegetable-oil 2 tsp]
  wait: 45
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 220 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: يصير وجهها ذهبيًا.
