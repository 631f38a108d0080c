title: زهرة مقلية بالطرطور
aliases: [قرنبيط مقلي بالطحينة, Arnabeet Mekli]
about: قرنبيط يُقلى بلا غلاف حتى يسمرّ، ويُغمس في الطرطور.
course: side
serves: 4
minutes: {prep: 15, cook: 18}
picture: vegetables golden
steps:
- do: نقطّع القرنبيط زهرات، ونغسله ونجففه تمامًا.
  add: [cauliflower 1 kg]
  skill: [chop]
- do: نقليه على دفعات في زيت حرارته 180 درجة 6 دقائق، ثم نرشّه بالملح والكمون.
  add: [vegetable-oil, salt 0.75 tsp, cumin 1 tsp]
  timer: 6
  skill: [deep-fry]
  cue: تسمرّ أطرافه وتلين ساقه.
- do: نخفق الطحينة بعصير الليمون والماء والثوم، ونقدّمها معه.
  add: [tahini 5 tbsp or sunflower-seed-butter or yogurt 250 g, lemon-juice 3 tbsp, water 3 tbsp, garlic 1 (مهروس)]
  skill: [whisk]
