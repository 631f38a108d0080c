title: باورساك
aliases: [بورساق, عجين كازاخي مقلي, Baursak]
about: وسائد عجين مقلية تُنثر على سفرة الكازاخ في الأعياد وتؤكل مع الشاي.
course: bread
serves: 8
minutes: {prep: 30, cook: 16, wait: 90}
picture: fried-sweet golden square
steps:
- do: نعجن الدقيق والخميرة والسكر والملح والحليب الدافئ والزبدة، ونخمّر العجين 75 دقيقة.
  add: [flour 450 g, yeast 2 tsp, sugar 1.5 tbsp, salt 1 tsp, milk 290 ml or water, butter 25 g or vegetable-oil]
  wait: 75
  skill: [knead, proof]
- do: نفرده بسماكة سنتيمتر ونقطعه مربعات صغيرة، ونغطيها 15 دقيقة.
  wait: 15
  skill: [roll-dough]
- do: نقليها في الزيت على 175 درجة دقيقتين لكل وجه.
  add: [vegetable-oil (للقلي)]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
