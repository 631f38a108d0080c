title: الكعك الوجدي
aliases: [كعك وجدة, Oujda Kaak]
about: حلقات يابسة بالشمر واليانسون، هي الهدية التي يحملها الزائر من وجدة.
course: sweet
serves: 12
minutes: {prep: 45, cook: 25, wait: 90}
equipment: [فرن]
picture: biscuits brown ring
steps:
- do: نخلط الدقيق والسكر والسمسم واليانسون وبذور الشمر والخميرة والملح، ونفركها بالزيت.
  add: [flour 500 g, sugar 130 g, sesame 50 g optional, anise 1 tbsp, fennel-seed 2 tsp, yeast 2 tsp, salt 0.5 tsp, vegetable-oil 110 ml]
  skill: [rub-in]
- do: نعجنها بالبيض وماء الزهر والحليب عجينًا متماسكًا.
  add: [egg 1, orange-blossom-water 3 tbsp, milk 100 ml or water]
  skill: [knead]
- do: نفتله حبالًا ونغلقها حلقات ونحزّ حوافها، ونخمّرها 90 دقيقة.
  wait: 90
  skill: [shape-dough, proof]
- do: ندهنها بصفار البيض، ونخبزها في فرن مسخَّن إلى 180 درجة 25 دقيقة.
  add: [egg-yolk 1]
  timer: 25
  skill: [bake]
  cue: تصير بنية ذهبية.
