title: تارالي ببذور الشمر
aliases: [كعك إيطالي مالح, Taralli]
about: حلقات من بوليا تُسلق قبل خبزها فتخرج ملساء هشة.
course: bread
serves: 8
minutes: {prep: 45, cook: 45, wait: 50}
equipment: [فرن]
picture: biscuits golden ring
steps:
- do: نعجن الدقيق وزيت الزيتون والماء والخل وبذور الشمر والملح عجينة قاسية، ونغطيها 30 دقيقة.
  add: [flour 500 g, olive-oil 125 ml, water 180 ml, apple-vinegar 1 tbsp, fennel-seed 1 tbsp, salt 1.75 tsp]
  wait: 30
  skill: [knead]
- do: نفتل قطعًا صغيرة حبالًا بطول 8 سم، ونلصق طرفي كل حبل.
  skill: [shape-dough]
- do: نسلقها على دفعات في ماء مغلي دقيقة.
  timer: 1
  skill: [blanch]
  cue: تطفو.
- do: ننشرها على قماش 20 دقيقة لتجف.
  wait: 20
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تصير ذهبية جافة القلب.
