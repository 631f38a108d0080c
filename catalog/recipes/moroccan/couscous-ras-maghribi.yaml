title: الكسكس بلحم الرأس
aliases: [كسكس بالراس, Moroccan Couscous with Sheep Head]
about: يُطبخ في أيام عيد الأضحى، ويمنح الرأس المشوّط مرقه نكهة الدخان.
course: main
serves: 6
minutes: {prep: 50, cook: 190}
equipment: [كسكاس]
picture: couscous golden
steps:
- do: نكشط الرأس ونغسله جيدًا، ونغليه في ماء وفير 10 دقائق ثم نرمي الماء.
  add: [sheep-head 1 (مشوّط ومقطع بلا مخ), water]
  timer: 10
  skill: [blanch]
  cue: تطفو الشوائب.
- do: نطهوه في قدر الكسكاس مع البصل والكزبرة الخضراء والزيت والبهارات والملح والماء، مغطى على نار هادئة ساعتين.
  add: [onion 3 (شرائح), cilantro 0.5, olive-oil 3 tbsp, ground-ginger 1 tbsp, turmeric 1 tsp, black-pepper 2 tsp, salt 1 tbsp, water 2.8 l]
  timer: 120
  skill: [simmer]
  cue: يلين لحم الخد.
- do: نضيف الجزر واللفت، ونفرك الكسكس بالزيت والماء ونفوّره فوق المرق الغالي 20 دقيقة.
  add: [carrot 4 (مشقوق طولًا), turnip 4 (أنصاف مقشرة), couscous 750 g, vegetable-oil 2 tbsp, water 250 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نرشه بالماء والملح ونفككه، ونفوّره 20 دقيقة، ونزيد القدر ماء مغليًا إن نقص مرقها.
  add: [water 350 ml, salt 1.5 tsp]
  timer: 20
  cue: تنتفخ الحبات.
- do: نضيف القرع والحمص إلى المرق، ونرش الكسكس بالماء ونفوّره 20 دقيقة.
  add: [pumpkin 500 g (قطع كبيرة), cooked-chickpea 250 g, water 200 ml]
  timer: 20
  cue: ينفصل اللحم عن العظم.
- do: نصفّي المرق من شظايا العظم ونسقي به الكسكس، ونضع فوقه اللحم والخضر.
