title: الخبز التوسكاني
aliases: [خبز إيطالي بلا ملح, Pane Toscano]
about: رغيف يُخبز بلا ملح، وعلى يابسه تقوم حساءات توسكانا وسلطاتها.
course: bread
serves: 8
minutes: {prep: 25, cook: 45, wait: 870}
equipment: [فرن]
picture: loaf golden oval
steps:
- do: نخلط الدقيق والماء والخميرة، ونغطي الخليط 12 ساعة.
  group: للبادئ
  add: [flour 180 g, water 120 ml, yeast 0.25 tsp]
  wait: 720
- do: نضيف الدقيق والماء والخميرة ونعجن حتى تنعم العجينة، ونخمّرها 90 دقيقة.
  group: للعجين
  add: [flour 370 g, water 220 ml, yeast 0.5 tsp]
  wait: 90
  skill: [knead, proof]
- do: نلفها رغيفًا بيضاويًا مشدودًا، ونغطيه ساعة.
  wait: 60
  skill: [shape-dough]
- do: نشق وجهه ونخبزه في فرن مسخّن مسبقًا على 220 درجة 42 دقيقة، ونبرّده على شبك.
  timer: 42
  skill: [bake]
  cue: تقسو القشرة ويرن أجوف.
