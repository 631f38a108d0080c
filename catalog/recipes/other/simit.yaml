title: سميت تركي
aliases: [سيميت, كعك تركي بالسمسم, Turkish Simit]
about: حلقة مجدولة تُغمس في دبس العنب قبل السمسم، ومنه لونها وقرمشتها.
course: bread
serves: 8
minutes: {prep: 35, cook: 25, wait: 80}
equipment: [فرن]
picture: buns brown ring
steps:
- do: نعجن الدقيق والخميرة والملح بالماء الدافئ عجينة متماسكة، ونغطيها 60 دقيقة.
  add: [flour 500 g, yeast 1.5 tsp, salt 1.5 tsp, water 290 ml]
  wait: 60
  skill: [knead, proof]
- do: نحمّص السمسم 6 دقائق.
  add: [sesame 180 g]
  timer: 6
  cue: يصير ذهبيًا.
- do: نبرم العجين حبالًا رفيعة، ونجدل كل حبلين ونصلهما حلقة.
  skill: [shape-dough]
- do: نغمسها في الدبس المخفف بالماء ثم في السمسم، ونتركها 20 دقيقة.
  add: [grape-molasses 100 ml, water 80 ml]
  wait: 20
- do: نخبزها في فرن مسخّن على 230 درجة 17 دقيقة.
  timer: 17
  cue: تصير بنية محمرة.
