title: الكسكس بالتفاية
aliases: [كسكس بالبصل والزبيب, كسكس بالدجاج والتفاية, Couscous Tfaya]
about: كسكس المناسبات، تعلوه التفاية وهي بصل وزبيب معسّلان بالقرفة.
course: main
labels: [classic, guests]
serves: 6
minutes: {prep: 45, cook: 115}
equipment: [كسكاس]
picture: couscous brown
steps:
- do: نطهو البصل مع الزبيب والزبدة والعسل والقرفة والماء على نار هادئة 45 دقيقة، مغطى أولًا ثم مكشوفًا.
  group: للتفاية
  add: [onion 1 kg (شرائح), raisin 150 g, butter 40 g or vegetable-oil 3 tbsp, honey 4 tbsp, cinnamon 2 tsp, water 100 ml]
  timer: 45
  skill: [caramelise-onions]
  cue: يصير بلون العنبر ويجف ماؤه.
- do: نقلّب الدجاج في قدر الكسكاس مع البصل والزيت والبهارات والملح 10 دقائق، ثم نصب الماء.
  group: للمرق
  add: [chicken 1.6 kg (أرباع), onion 2 (شرائح), olive-oil 4 tbsp, ground-ginger 2 tsp, ras-el-hanout 2 tsp, saffron pinch, salt 2.5 tsp, water 1.6 l]
  timer: 10
  cue: يصفرّ الدجاج.
- do: نفرك الكسكس بالزيت والماء، ونفوّره فوق المرق الغالي 20 دقيقة.
  group: للكسكس
  add: [couscous 750 g, vegetable-oil 2 tbsp, water 250 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نفرغه ونرشه بالماء والملح ونفككه، ثم نفوّره 20 دقيقة.
  add: [water 350 ml, salt 1.5 tsp]
  timer: 20
  cue: تنتفخ الحبات.
- do: نضيف الحمص إلى المرق، ونرش الكسكس بالماء ونفوّره 20 دقيقة أخيرة.
  add: [cooked-chickpea 250 g, water 200 ml]
  timer: 20
  cue: يطرى الكسكس وينفصل الدجاج عن العظم.
- do: نفركه بالسمن ونسقيه بالمرق، ونضع فوقه الدجاج والحمص ثم التفاية واللوز.
  add: [smen 1 tbsp or olive-oil, almond 80 g optional (محمص)]
