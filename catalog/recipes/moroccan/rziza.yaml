title: رزة القاضي
aliases: [الرزيزة, Rziza]
about: خيوط عجين رفيعة تُلف حول اليد كالعمامة، ومنها أخذت اسمها.
course: bread
serves: 6
minutes: {prep: 70, cook: 36, wait: 55}
picture: flatbread golden threads
steps:
- do: نعجن الدقيق والسميد والملح والماء حتى يمتد العجين دون أن ينقطع.
  add: [flour 400 g, fine-semolina 100 g, salt 1 tsp, water 300 ml]
  skill: [knead]
- do: نقسمه حبالًا قصيرة ونغمرها بالزيت، ونريحها مغطاة 40 دقيقة.
  add: [vegetable-oil 120 ml]
  wait: 40
- do: ندهن أيدينا بالزبدة ونسحب كل حبل خيطًا رفيعًا جدًا، ونلفه حول الأصابع لفات رخوة.
  add: [butter 80 g or vegetable-oil 60 ml (ذائبة)]
  skill: [stretch-dough]
- do: ننزع اللفات عن اليد ونريحها 15 دقيقة، ثم نضغطها برفق أقراصًا.
  wait: 15
- do: نخبز كل قرص على نار متوسطة 3 دقائق لكل وجه، ثم نفركه في منديل لتتفرق خيوطه ونسقيه بالعسل.
  add: [honey 4 tbsp optional]
  timer: 3
  skill: [griddle]
  cue: تذهّب الخيوط الخارجية.
