title: مناقيش كشك
aliases: [منقوشة كشك, Kishk Manakish]
about: منقوشة بقاعية حامضة، وجهها كشك وبصل وطماطم.
course: breakfast
serves: 6
minutes: {prep: 30, cook: 24, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread orange disc
steps:
- do: نعجن الدقيق والخميرة والملح بالماء الدافئ، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, salt 1.25 tsp, water 320 ml]
  wait: 60
  skill: [knead, proof]
- do: نخلط الكشك بالبصل والطماطم ومعجون الفلفل والسمسم وزيت الزيتون والماء حتى يسهل دهنه.
  group: للوجه
  add: [kishk 130 g, onion 1 (مفروم ناعمًا), tomato 2 (مفرومة), pepper-paste 1 tbsp, sesame 2 tbsp optional, olive-oil 120 ml, water 5 tbsp]
  skill: [chop]
- do: نرقّ العجينة أقراصًا وندهنها بالخليط.
  skill: [roll-dough]
- do: نخبزها دفعات في فرن مسخَّن إلى 240 درجة 8 دقائق.
  timer: 8
  skill: [bake]
  cue: تتحمر الحواف.
