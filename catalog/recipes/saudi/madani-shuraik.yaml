title: شريك مديني
aliases: [شريك, خبز الشريك, Shuraik]
about: حلقات طرية بدقيق الحمص، يُفطر عليها مع الزبادي والدقة في الحرم النبوي.
course: bread
labels: [ramadan]
serves: 6
minutes: {prep: 30, cook: 18, wait: 100}
equipment: [فرن]
picture: buns golden ring
steps:
- do: نعجن الدقيق ودقيق الحمص والخميرة والسكر والملح والشمر بالماء والزيت.
  add: [flour 450 g, chickpea-flour 50 g, yeast 2 tsp, sugar 2 tbsp, salt 1 tsp, fennel-seed 1 tsp (مدقوق), water 300 ml, vegetable-oil 3 tbsp]
  skill: [knead]
- do: نغطي العجينة ساعة.
  wait: 60
  skill: [proof]
- do: نبرمها حبالًا ونغلقها حلقات، وندهنها بالحليب وننثر السمسم، ونتركها 40 دقيقة.
  add: [milk 2 tbsp or water, sesame 3 tbsp or nigella 1 tbsp]
  wait: 40
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 210 درجات 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: تصير ذهبية.
