title: حلوى القرع التركية
aliases: [كاباك تاتلسي, قرع بالسكر والطحينة, Kabak Tatlisi]
about: قرع يُطبخ في الماء الذي يسحبه منه السكر، ويُقدّم في أنطاليا بالطحينة.
course: sweet
serves: 6
minutes: {prep: 15, cook: 55, wait: 600}
picture: fruit orange
steps:
- do: نرصّ القرع في قدر عريض ونغطيه بالسكر، ونتركه 8 ساعات.
  add: [pumpkin 1 kg (شرائح سميكة مقشرة), sugar 350 g]
  wait: 480
- do: نضيف القرنفل ونطبخه مغطى على نار هادئة 40 دقيقة.
  add: [clove 3]
  timer: 40
  skill: [simmer]
  cue: تدخله الشوكة بسهولة.
- do: نكشفه ونسقيه بقطره 15 دقيقة.
  timer: 15
  cue: يلمع ويثقل القطر.
- do: نبرّده ساعتين ونقدّمه بالطحينة والجوز.
  add: [tahini 3 tbsp optional, walnut 50 g optional]
  wait: 120
