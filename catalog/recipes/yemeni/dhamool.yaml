title: ذمول
aliases: [ذمول صنعاني, Dhamool]
about: أقراص هشة غنية بالسمن والبيض، تُخبز في صنعاء للأعياد وللسفر.
course: bread
serves: 6
minutes: {prep: 20, cook: 22, wait: 80}
equipment: [فرن]
picture: buns golden disc
steps:
- do: نفرك الدقيق والملح بالسمن، ثم نعجنه بالبيض والخميرة والحليب.
  add: [flour 500 g, salt 1.25 tsp, ghee 150 g, egg 2, yeast 1.5 tsp, milk 130 ml]
  skill: [rub-in, knead]
- do: نغطي العجينة ساعة.
  wait: 60
  skill: [proof]
- do: نشكلها أقراصًا سميكة وندهنها بالصفار وننثر حبة البركة، ونتركها 20 دقيقة.
  add: [egg-yolk 1, nigella 1 tbsp]
  wait: 20
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تصير ذهبية.
