title: الكباب المغدور
aliases: [كباب مغدور بالبيض, Kebab Maghdour]
about: سُمّي مغدورًا لأن لحمه يُتبَّل للشواء ثم ينتهي في الطاجين.
course: main
serves: 4
minutes: {prep: 15, cook: 61, wait: 60}
picture: tagine brown
steps:
- do: نخلط اللحم بالبصل والبقدونس والبهارات والملح، ونتركه في الثلاجة ساعة.
  add: [lamb-leg 700 g (مكعبات صغيرة), onion 2 (مفروم ناعمًا), parsley 0.5 (مفروم), paprika 2 tsp, cumin 1 tsp, cinnamon 0.25 tsp, salt 1 tsp]
  wait: 60
  skill: [marinate]
- do: نحمّره بتتبيلته في الزبدة على نار متوسطة 10 دقائق.
  add: [butter 40 g or olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر ويذبل البصل.
- do: نضيف الماء، ونغطيه على نار هادئة 45 دقيقة.
  add: [water 250 ml]
  timer: 45
  skill: [simmer]
  cue: يطرى اللحم وتبقى صلصة قليلة.
- do: نكسر البيض فوقه ونغطيه 6 دقائق.
  add: [egg 4 optional]
  timer: 6
  cue: يتماسك البياض.
