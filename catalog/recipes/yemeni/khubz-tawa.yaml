title: خبز طاوة
aliases: [خبز الطاوة, خبز عدني مقلي, Khubz Tawa]
about: خبز مربع مورّق يُقلى على الطاوة، ويُؤكل مع الفاصوليا والشاي الملبّن.
course: bread
labels: [classic]
serves: 4
minutes: {prep: 35, cook: 20, wait: 60}
equipment: [طاوة]
picture: flatbread golden square
steps:
- do: نعجن الدقيق والملح والماء حتى تنعم العجينة، ونقسمها كرات ونغطيها 45 دقيقة.
  add: [flour 400 g, salt 1 tsp, water 250 ml]
  wait: 45
  skill: [knead]
- do: نفرد كل كرة رقيقة جدًا وندهنها بالسمن، ونطويها أثلاثًا ثم ندهنها ونطويها مربعًا.
  add: [ghee 70 g or vegetable-oil 60 ml]
  skill: [laminate]
- do: نريح المربعات 15 دقيقة ثم نفردها دون ضغط شديد.
  wait: 15
  skill: [roll-dough]
- do: نقلي كل رغيف في قليل من الزيت على نار متوسطة 4 دقائق مع التقليب.
  add: [vegetable-oil 3 tbsp]
  timer: 4
  skill: [griddle]
  cue: ينتفخ وتنفصل طبقاته.
