title: مانتي أوزبكي بالقرع
aliases: [منتو بالقرع, Uzbek Pumpkin Manti]
about: مانتي الخريف في أوزبكستان، ينضج قرعه النيء داخل العجين بالبخار.
course: main
serves: 4
minutes: {prep: 60, cook: 35, wait: 30}
equipment: [قدر بخار]
picture: dumplings cream square
steps:
- do: نعجن الدقيق والماء والملح ونغطي العجين 30 دقيقة.
  add: [flour 350 g, water 175 ml, salt 0.75 tsp]
  wait: 30
  skill: [knead]
- do: نخلط القرع والبصل واللية والكمون والملح والفلفل الأسود.
  add: [pumpkin 600 g (مكعبات دقيقة), onion 2 (مفروم ناعمًا), tail-fat 70 g or vegetable-oil 50 ml, cumin-seed 1 tsp, salt 1 tsp, black-pepper 0.5 tsp]
- do: نفرد العجين رقيقًا ونقطعه مربعات ضلعها 10 سم، ونحشوها ونجمع زواياها في الأعلى ثم نلصق كل طرفين متجاورين.
  skill: [roll-dough, pleat-dumplings]
- do: نغمس قواعدها في الزيت ونبخّرها 35 دقيقة، ونقدمها بالكريمة الحامضة.
  add: [vegetable-oil 2 tbsp, sour-cream 120 g optional]
  timer: 35
  skill: [steam]
  cue: يلمع العجين ويطرى القرع.
