title: حواوشي
aliases: [حواوشي بلدي, رغيف حواوشي, Hawawshi]
about: رغيف بلدي يُحشى لحمًا نيئًا متبلًا ويُخبز حتى يتشرب دهنه ويقرمش.
course: main
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 25}
equipment: [فرن]
picture: sandwich brown
steps:
- do: نفرم البصل والفلفل الرومي والفلفل الحار والثوم ناعمًا، ونعصرها من مائها.
  add: [onion 2, green-bell-pepper 1, green-chili 1, garlic 2]
  skill: [chop]
- do: نخلطها باللحم والملح والبهارات.
  add: [minced-beef 500 g (بدهنه), salt 1.25 tsp, meat-spice 2 tsp, paprika 1 tsp, black-pepper 0.5 tsp]
- do: نفتح الخبز من جانب، ونفرد فيه اللحم طبقة رقيقة حتى الأطراف، وندهن وجهيه بالسمن.
  add: [baladi-bread 4 or pita, ghee 2 tbsp or vegetable-oil]
- do: نخبزه على شبكة فوق صينية في فرن مسخّن مسبقًا على 210 درجات 25 دقيقة، ونقلبه في منتصفها.
  timer: 25
  skill: [bake]
  cue: يقرمش الخبز ولا أثر للون الوردي في اللحم.
