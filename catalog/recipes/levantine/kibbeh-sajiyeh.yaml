title: كبة صاجية
aliases: [كبة ساجية, كبة على الصاج, Kibbeh Sajiyeh]
about: كبة حلبية على هيئة قرص عريض محدّب، حشوتها لحم وفستق ودبس رمان.
course: main
serves: 6
minutes: {prep: 60, cook: 35, wait: 50}
equipment: [محضّرة طعام]
picture: fritters brown disc
steps:
- do: نحمّر اللحم والبصل مع الفلفل الحلبي والملح 10 دقائق، ثم نضيف الفستق ودبس الرمان ونتركه يبرد.
  group: للحشوة
  add: [minced-lamb 350 g, onion 1 (مفروم), aleppo-pepper 1 tsp, salt 0.5 tsp, pistachio 70 g optional, pomegranate-molasses 1 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة.
  group: للعجينة
  add: [fine-bulgur 350 g, water 0.75 cup]
  wait: 20
  skill: [soak]
- do: نطحنه مع اللحم البقري النيء والبصل ومعجون الفلفل والكمون والملح وندعكه جيدًا.
  add: [minced-beef 350 g (بلا دهن), onion 1, pepper-paste 1 tbsp, cumin 1 tsp, salt 1.25 tsp]
  skill: [knead]
- do: نرقّ العجينة دوائر بعرض الكف، ونبطّن بدائرة صحنًا مقعرًا ونحشوها، ثم نغطيها بأخرى ونلحم الحافة.
  skill: [shape-kibbeh]
- do: نبرّد الأقراص 30 دقيقة.
  wait: 30
- do: نقليها على دفعات في زيت حرارته 175 درجة 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير بنية ولا أثر للون الوردي في قشرتها.
