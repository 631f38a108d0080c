title: مشبك دمياطي
aliases: [مشبك مصري, Damietta Meshabbek]
about: أقراص كبيرة من خيوط متشابكة مشبعة بالقطر، هدية العائد من دمياط.
course: sweet
serves: 8
minutes: {prep: 30, cook: 35, wait: 120}
equipment: [قمع أو قارورة ضغط]
picture: fried-sweet golden spiral
steps:
- do: نخفق الدقيق والسميد والنشا والخميرة بالماء الدافئ حتى يسيل خيطًا متصلًا، ونخمّره ساعتين.
  group: للعجين
  add: [flour 250 g, fine-semolina 40 g, cornstarch 30 g, yeast 1 tsp, water 350 ml]
  wait: 120
  skill: [mix-batter, proof]
- do: نغلي السكر والماء وعصير الليمون 12 دقيقة، ونضيف الفانيليا ونتركه يفتر.
  group: للقطر والقلي
  add: [sugar 3 cup, water 1.5 cup, lemon-juice 1 tbsp, vanilla 0.5 tsp]
  timer: 12
  skill: [syrup]
  cue: يصير كثيفًا.
- do: نفرغ العجين من هوائه، ونصبه بالقمع في زيت غزير على 175 درجة دوائر متقاطعة، ونقليه دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [pipe-fry, deep-fry]
  cue: يصير القرص ذهبيًا يابسًا.
- do: نغمره في القطر حتى تمتلئ خيوطه، ثم نصفيه على شبكة.
