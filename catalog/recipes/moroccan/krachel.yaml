title: القراشل
aliases: [كراشل, القرص بالنافع والزنجلان, Krachel]
about: خبز حلو صغير معطر باليانسون وماء الزهر، يُخبز للأعياد وشاي العصر.
course: bread
labels: [kids]
serves: 8
minutes: {prep: 30, cook: 18, wait: 135}
equipment: [فرن]
picture: buns golden
steps:
- do: نعجن الدقيق والسكر والخميرة والملح واليانسون والسمسم مع البيض والحليب وماء الزهر، ثم ندخل الزبدة ونعجن حتى ينعم.
  add: [flour 500 g, sugar 90 g, yeast 2.5 tsp, salt 0.75 tsp, anise 2 tsp, sesame 2 tbsp optional, egg 1, milk 210 ml or oat-milk, orange-blossom-water 2 tbsp, butter 80 g or vegetable-oil 60 ml]
  skill: [knead]
- do: نخمّره مغطى 90 دقيقة.
  wait: 90
  skill: [proof]
- do: نشكّله كرات نضغطها قليلًا في صينية، ونتركها 45 دقيقة.
  wait: 45
  skill: [shape-balls]
- do: ندهنها بصفار البيض، ونخبزها في فرن مسخَّن إلى 190 درجة 18 دقيقة.
  add: [egg-yolk 1]
  timer: 18
  skill: [bake]
  cue: تصير بنية ذهبية.
