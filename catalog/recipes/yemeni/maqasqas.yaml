title: مقصقص
aliases: [مقصقص عدني, Maqasqas]
about: قطع عجين صغيرة تُقص بالمقص وتُقلى، وتُحفظ لشاي العصر.
course: sweet
serves: 6
minutes: {prep: 25, cook: 15, wait: 60}
picture: fried-sweet golden diamond
steps:
- do: نعجن الدقيق والسكر والخميرة وحبة البركة والملح بالبيض والسمن والماء عجينة متماسكة.
  add: [flour 350 g, sugar 70 g, yeast 1 tsp, nigella 2 tsp, salt 0.25 tsp, egg 1, ghee 3 tbsp or vegetable-oil, water 110 ml]
  skill: [knead]
- do: نغطيها ساعة.
  wait: 60
  skill: [proof]
- do: نبرمها حبالًا بسمك الإصبع ونقصها قطعًا مائلة.
  skill: [shape-dough]
- do: نقليها في زيت غزير على 165 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير بنية ذهبية.
