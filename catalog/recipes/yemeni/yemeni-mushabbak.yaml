title: مشبك يمني
aliases: [مشبك حيسي, مشبك تهامي, Yemeni Mushabbak]
about: دوائر متشابكة من عجين متخمر، تشتهر بها أسواق تهامة.
course: sweet
serves: 8
minutes: {prep: 25, cook: 35, wait: 480}
equipment: [كيس حلواني]
picture: fried-sweet orange spiral
steps:
- do: نخفق الدقيق ودقيق الحمص والخميرة والكركم بالماء، ونغطيه 8 ساعات في مكان معتدل.
  group: للعجين
  add: [flour 250 g, chickpea-flour 40 g, yeast 0.5 tsp, turmeric 0.25 tsp, water 290 ml]
  wait: 480
  skill: [ferment]
- do: نغلي السكر والماء والهيل وعصير الليمون 10 دقائق.
  group: للقطر والقلي
  add: [sugar 450 g, water 280 ml, cardamom 4, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يصير لزجًا بين الإصبعين بعد أن يبرد.
- do: نعصر العجين من فتحة ضيقة دوائر متشابكة في زيت غزير على 175 درجة، ونقليها 3 دقائق مع قلبها.
  add: [vegetable-oil]
  timer: 3
  skill: [pipe-fry, deep-fry]
  cue: تقسو وتصير ذهبية.
- do: نغمسها في القطر الدافئ ونرفعها على شبك.
