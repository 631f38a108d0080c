title: عصير بطيخ
aliases: [عصير حبحب, عصير رقي, عصير دلاع, Watermelon Juice]
about: لا يحتاج إلى ماء، فأكثر البطيخ ماء.
course: drink
labels: [kids]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink pink
steps:
- do: نقطّع لب البطيخ البارد وننزع بذوره.
  add: [watermelon 1.2 kg]
- do: نخلطه مع عصير الليمون والنعناع.
  add: [lime-juice 2 tbsp, mint 6 g]
  skill: [blend]
- do: نصبه على الثلج ونشربه قبل أن ينفصل.
  add: [ice]
