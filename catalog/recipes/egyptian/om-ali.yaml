title: أم علي
aliases: [ام على, أم علي بالرقاق, Om Ali, Umm Ali]
about: رقائق محمصة تُغرق بالحليب وتُحمّر بالقشطة، وتنسبها الحكاية إلى زوجة عز الدين أيبك.
course: sweet
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 12, cook: 40}
equipment: [فرن, طاجن]
picture: pudding golden
steps:
- do: نخبز البف باستري في فرن مسخّن مسبقًا على 200 درجة 18 دقيقة.
  add: [puff-pastry 350 g]
  timer: 18
  skill: [bake]
  cue: ينتفخ ويصير ذهبيًا جافًا.
- do: نكسّره في الطاجن ونخلطه بالبندق والزبيب وجوز الهند.
  add: [hazelnut 60 g optional (مجروش), raisin 40 g optional, desiccated-coconut 3 tbsp]
- do: نسخّن الحليب والسكر والفانيليا 7 دقائق، ونصبه فوقه.
  add: [milk 1.2 l, sugar 140 g, vanilla 1 tsp]
  timer: 7
  cue: يبدأ الغليان.
- do: نوزع القشطة على الوجه، ونخبزه على 220 درجة 15 دقيقة.
  add: [qishta 170 g or whipping-cream]
  timer: 15
  cue: يفور ويتبقع وجهه بالبني.
