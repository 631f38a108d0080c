title: قريوش
aliases: [قريوش جزائري, غريوش, Griwech]
about: ضفائر هشة معسّلة من حلويات تلمسان والغرب الجزائري.
course: sweet
serves: 14
minutes: {prep: 75, cook: 30, wait: 40}
equipment: [شوبك, عجلة تقطيع]
picture: fried-sweet golden spiral
steps:
- do: نفرك الدقيق بالزبدة والملح والبيكنج باودر، ونعجنه بالبيض والخل وماء الزهر والماء.
  add: [flour 500 g, butter 110 g (مذابة) or vegetable-oil 90 ml, salt 0.25 tsp, baking-powder 1 tsp, egg 1, vinegar 1 tbsp, orange-blossom-water 3 tbsp, water 100 ml]
  skill: [knead]
- do: نغطي العجينة 40 دقيقة.
  wait: 40
- do: نفردها بسمك 2 مم ونقطعها مستطيلات، ونشق كل مستطيل شرائط متصلة الطرفين.
  skill: [roll-dough]
- do: نرفع الشرائط بالتناوب على الإصبع، ونمرر زاوية المستطيل بينها فتنفتح ضفيرة.
  skill: [shape-dough]
- do: نقليها على دفعات في زيت غزير على 170 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نغمسها في العسل الدافئ ونصفيها ونرش السمسم.
  add: [honey 500 g, sesame 3 tbsp optional]
