title: لحم بعجين تركي
aliases: [لهماجون, لحمجون, Lahmacun]
about: رغيف رقيق جدًا من عنتاب وأورفة، يُلف على البقدونس والليمون.
course: main
serves: 5
minutes: {prep: 40, cook: 35, wait: 60}
equipment: [فرن, شوبك, محضر طعام]
picture: topped-bread red
steps:
- do: نعجن الدقيق والخميرة والملح بالماء ونغطيها 60 دقيقة.
  add: [flour 450 g, yeast 0.5 tsp, salt 1.25 tsp, water 270 ml]
  wait: 60
  skill: [knead]
- do: نفرم البصل والطماطم والفلفل والثوم والبقدونس، ونخلطها باللحم ومعجون الفلفل وفلفل أورفا والملح.
  add: [onion 1, tomato 2, red-bell-pepper 1, garlic 3, parsley 0.5, minced-lamb 350 g, pepper-paste 1.5 tbsp, urfa-pepper 2 tsp, salt 1 tsp]
- do: نفرد العجين أقراصًا بسمك 2 مم، ونمد عليها طبقة رقيقة حتى الحافة.
  skill: [roll-dough]
- do: نحمّي الفرن وفيه صينية على 260 درجة، ونخبز عليها كل دفعة 6 دقائق.
  timer: 6
  cue: تتحمر الحافة ولا أثر للون الوردي.
- do: نلفها على البقدونس مع عصرة ليمون.
  add: [parsley 0.5, lemon 1]
