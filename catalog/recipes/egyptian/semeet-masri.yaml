title: سميط مصري
aliases: [سميط بالسمسم, Egyptian Semeet]
about: حلقات بالسمسم يحملها الباعة على عصي في محطات القطار، وتؤكل بالدقة.
course: bread
serves: 8
minutes: {prep: 35, cook: 18, wait: 85}
equipment: [فرن]
picture: buns golden ring
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت عجينًا متماسكًا، ونخمّره ساعة.
  add: [flour 500 g, yeast 2 tsp, sugar 2 tbsp, salt 1.25 tsp, water 280 ml, vegetable-oil 3 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نفتله حبالًا ونغلقها حلقات واسعة.
  skill: [shape-dough]
- do: نغمسها في العسل الأسود المخفف بالماء ثم في السمسم، ونتركها 25 دقيقة.
  add: [molasses 2 tbsp, water 0.5 cup, sesame 120 g]
  wait: 25
- do: نخبزها في فرن مسخّن مسبقًا على 210 درجات 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تصير ذهبية غامقة.
