title: متبل ضلوع السلق
aliases: [ضلوع سلق بالطحينة, Chard Stalks in Tahini]
about: مازة من عروق السلق التي تبقى بعد لف أوراقه.
course: side
serves: 4
minutes: {prep: 10, cook: 12}
picture: dip cream
steps:
- do: نقطّع عروق السلق قطعًا صغيرة، ونسلقها في الماء 12 دقيقة.
  add: [chard 500 g (العروق فقط), water]
  timer: 12
  skill: [chop, boil]
  cue: تطرى تمامًا.
- do: نشطفها بماء بارد ونعصرها.
  skill: [drain]
- do: نخفق الطحينة بعصير الليمون والثوم والملح والماء، ونقلّبها فيها ونسقيها بزيت الزيتون.
  add: [tahini 4 tbsp or sunflower-seed-butter, lemon-juice 3 tbsp, garlic 1 (مهروس), salt 0.5 tsp, water 2 tbsp, olive-oil 1 tbsp]
  skill: [whisk]
