title: حمص الشام
aliases: [حلبسة, Halabessa]
about: كوب حار من الحمص ومرقه الأحمر، يُشرب على كباري القاهرة في الشتاء.
course: drink
serves: 6
minutes: {prep: 10, cook: 95, wait: 600}
equipment: [خلاط]
picture: hot-drink red
steps:
- do: ننقع الحمص 10 ساعات ونشطفه.
  add: [chickpea 250 g]
  wait: 600
  skill: [soak]
- do: نغليه في الماء ونزيل الرغوة، ونتركه مغطى على نار هادئة 65 دقيقة.
  add: [water 2.2 l]
  timer: 65
  skill: [simmer, skim]
  cue: يقارب النضج.
- do: نطحن الطماطم والبصل والثوم ونصفيها فوقه، ونضيف معجون الطماطم والملح ونتركه 30 دقيقة.
  add: [tomato 3, onion 1, garlic 5, tomato-paste 1 tbsp, salt 2 tsp]
  timer: 30
  skill: [blend]
  cue: تُهرس الحبة بسهولة.
- do: نغرفه بمرقه في أكواب مع الكمون والشطة وعصير الليمون.
  add: [cumin 2 tsp, chili-powder 1 tsp, lemon-juice 4 tbsp]
