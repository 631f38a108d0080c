title: بيدا تركية باللحم
aliases: [بيده, فطيرة تركية, Kiymali Pide]
about: فطيرة على شكل قارب تشتهر بها مدن البحر الأسود، وتُدهن حافتها بالزبدة ساخنة.
course: main
serves: 4
minutes: {prep: 35, cook: 35, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread golden boat
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ، ونغطيها 60 دقيقة.
  add: [flour 400 g, yeast 1.5 tsp, sugar 1 tsp, salt 1 tsp, water 250 ml]
  wait: 60
  skill: [knead, proof]
- do: نقلّب اللحم والبصل والفلفل والطماطم مع الملح والفلفل الأسود 10 دقائق.
  add: [minced-beef 350 g, onion 1 (مفروم ناعمًا), green-bell-pepper 1 (مفروم ناعمًا), tomato 1 (مفرومة ناعمًا), salt 0.75 tsp, black-pepper 0.5 tsp]
  timer: 10
  cue: لا أثر للون الوردي.
- do: نفرد العجين أشكالًا بيضوية طويلة، ونوزع الحشوة والجبن ونثني الجانبين ونقرص الطرفين.
  add: [kashkaval 120 g optional]
  skill: [roll-dough, shape-dough]
- do: نخبزها في فرن مسخّن على 250 درجة 12 دقيقة، وندهن حوافها بالزبدة.
  add: [butter 25 g or olive-oil]
  timer: 12
  cue: تتحمر الحواف والقاع.
