title: خبز البوري الهندي
aliases: [بوري, خبز هندي مقلي, Poori]
about: أقراص قمح تنتفخ في الزيت في ثوان، خبز الأعياد وفطور العطلة.
course: bread
serves: 4
minutes: {prep: 25, cook: 15, wait: 15}
equipment: [نشابة]
picture: flatbread golden dome
steps:
- do: نعجن الدقيق والسميد والملح والزيت بالماء عجينة قاسية، ونغطيها 15 دقيقة.
  add: [whole-wheat-flour 260 g, fine-semolina 1 tbsp, salt 0.5 tsp, vegetable-oil 1 tbsp, water 145 ml]
  wait: 15
  skill: [knead]
- do: نقسمها كرات صغيرة ندهنها بالزيت، ونفردها أقراصًا بعرض 11 سم دون تعفير بالدقيق.
  add: [vegetable-oil 2 tsp]
  skill: [roll-dough]
- do: نقلي كل قرص في زيت غزير على 190 درجة دقيقة، ونضغطه برفق حتى ينتفخ ثم نقلبه.
  add: [vegetable-oil (للقلي)]
  timer: 1
  skill: [deep-fry]
  cue: يصير كرة ذهبية.
