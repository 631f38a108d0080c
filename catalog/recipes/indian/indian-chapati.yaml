title: خبز الشباتي الهندي
aliases: [جباتي, روتي, فولكا, خبز بر, Chapati]
about: خبز كل يوم في شمال الهند، من القمح الكامل بلا خميرة وينتفخ على اللهب.
course: bread
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 20, wait: 30}
equipment: [صاج, نشابة]
picture: flatbread brown disc
steps:
- do: نعجن الدقيق والملح بالماء الفاتر حتى تلين العجينة ولا تلتصق، ونغطيها 30 دقيقة.
  add: [whole-wheat-flour 300 g (ناعم), salt 0.5 tsp, water 200 ml]
  wait: 30
  skill: [knead]
- do: نقسمها كرات بحجم الليمونة، ونفرد كلًا منها على الدقيق قرصًا رقيقًا بعرض 16 سم.
  add: [whole-wheat-flour 30 g (للفرد)]
  skill: [roll-dough]
- do: نخبز القرص على صاج ساخن دقيقة ونقلبه في منتصفها، ثم نرفعه بملقط فوق اللهب لحظات.
  timer: 1
  skill: [griddle]
  cue: ينتفخ كالكرة ويتنقّط بالبني.
- do: ندهنه بالسمن ونحفظه في فوطة.
  add: [ghee 1 tbsp optional]
