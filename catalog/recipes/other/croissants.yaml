title: كرواسون بالزبدة
aliases: [كرواسون, كرواسان فرنسي, Croissants]
about: ثلاث طيات تصنع سبعًا وعشرين طبقة من الزبدة، بشرط أن تبقى باردة.
course: bread
labels: [kids]
serves: 12
minutes: {prep: 75, cook: 20, wait: 750}
equipment: [فرن, شوبك]
picture: buns golden crescent
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب والماء الباردين والزبدة، ونبرّدها مغطاة 8 ساعات.
  add: [bread-flour 500 g, yeast 3 tsp, sugar 55 g, salt 1.75 tsp, milk 140 ml, water 140 ml, butter 40 g]
  wait: 480
  skill: [knead]
- do: ندق الزبدة الباردة بين ورقتي زبدة مربعًا ضلعه 17 سم، ونغلّفها بالعجين المفرود.
  add: [butter 280 g, baking-paper]
- do: نفرده بطول 60 سم ونطويه أثلاثًا، ونكرر ذلك حتى تتم ثلاث طيات مع التبريد بعد كل طية، ومجموع التبريد 150 دقيقة.
  wait: 150
  skill: [laminate]
- do: نفرده بسمك 4 مم ونقطعه مثلثات طويلة، ونلفها من قاعدتها.
  skill: [roll-dough, shape-dough]
- do: نخمّرها ساعتين في مكان معتدل لا تذوب فيه الزبدة.
  wait: 120
  skill: [proof]
- do: ندهنها بالبيض ونخبزها في فرن مسخّن على 200 درجة 20 دقيقة.
  add: [egg 1 or milk 3 tbsp]
  timer: 20
  cue: تتحمر وتظهر طبقاتها.
