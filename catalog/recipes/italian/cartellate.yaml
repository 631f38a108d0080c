title: كارتيلاتي بدبس العنب
aliases: [ورد العجين المقلي, Cartellate]
about: ورود عجين مسننة من بوليا، تحبس جيوبها الدبس.
course: sweet
serves: 10
minutes: {prep: 75, cook: 25, wait: 270}
equipment: [نشّابة, قطاعة مسننة]
picture: fried-sweet brown spiral
steps:
- do: نعجن الدقيق وزيت الزيتون وعصير البرتقال والملح عجينة قاسية ملساء، ونغطيها 30 دقيقة.
  add: [flour 400 g, olive-oil 70 ml, orange-juice 150 ml, salt pinch]
  wait: 30
  skill: [knead]
- do: نفردها بسمك 1 مم ونقطعها شرائط طولها 30 سم وعرضها 4 سم.
  skill: [roll-dough]
- do: نطوي الشريط طوليًا ونقرصه كل 3 سم لتتكون جيوب، ثم نلفه وردة ونلصق دوائرها، ونتركها تجف 4 ساعات.
  wait: 240
  skill: [shape-dough]
- do: نقليها في زيت غزير حرارته 175 درجة 3 دقائق، ونصفيها مقلوبة.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
- do: نسخن دبس العنب والماء مع القرفة، ونغمس فيه كل دفعة دقيقة.
  add: [grape-molasses 300 g, water 60 ml, cinnamon 0.5 tsp]
  timer: 1
  cue: تمتلئ الجيوب وتلمع.
