title: طاجن سمك بالطحينة
aliases: [طاجن سمك لبناني, سمك بالطحينية, Tajen Samak]
about: سمك أبيض يُخبز تحت بصل كثير وطحينة، ويُقدَّم في بيروت فاترًا.
course: main
serves: 4
minutes: {prep: 15, cook: 42}
equipment: [فرن]
picture: fillet cream
steps:
- do: نذبّل البصل في زيت الزيتون على نار متوسطة 15 دقيقة.
  add: [onion 3 (أجنحة), olive-oil 4 tbsp]
  timer: 15
  skill: [saute]
  cue: يصير طريًا أشقر.
- do: نخفق الطحينة بعصير الليمون والماء والملح، ونغليها مع البصل 5 دقائق.
  add: [tahini 180 g or sunflower-seed-butter, lemon-juice 100 ml, water 1.5 cup, salt 0.75 tsp]
  timer: 5
  skill: [whisk]
  cue: تتجانس الصلصة.
- do: نرشّ السمك بالكمون والملح ونغطيه بالصلصة في صينية، ونخبزه في فرن مسخَّن إلى 190 درجة 20 دقيقة.
  add: [white-fish-fillet 700 g, cumin 1 tsp, salt 0.5 tsp]
  timer: 20
  skill: [bake]
  cue: يتفتت السمك وتتورد الأطراف.
- do: ننثر الصنوبر فوقه.
  add: [pine-nut 30 g optional (محمص)]
