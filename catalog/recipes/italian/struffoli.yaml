title: ستروفولي بالعسل
aliases: [لقيمات نابولي الصغيرة, Struffoli]
about: كرات بحجم الحمص تُكوَّم بالعسل إكليلًا في أعياد نابولي.
course: sweet
serves: 8
minutes: {prep: 40, cook: 20, wait: 30}
picture: fried-sweet golden ball
steps:
- do: نعجن الدقيق والبيض والزبدة والسكر وبشر البرتقال حتى تنعم العجينة، ونغطيها 30 دقيقة.
  add: [flour 320 g, egg 3, butter 50 g or sunflower-oil 40 ml, sugar 30 g, orange-zest 2 tsp]
  wait: 30
  skill: [knead]
- do: نفتلها حبالًا رفيعة ونقطعها بطول 1 سم.
  skill: [shape-dough]
- do: نقليها دفعات صغيرة في قدر عميق في زيت حرارته 170 درجة 3 دقائق، وننتبه لأنه يرغي.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: ندفئ العسل دقيقتين ونقلّبها فيه مع الفواكه المسكرة، ونكومها في طبق.
  add: [honey 220 g, candied-fruit 50 g]
  timer: 2
  cue: تلمع الكرات كلها.
