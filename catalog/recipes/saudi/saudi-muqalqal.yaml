title: مقلقل لحم
aliases: [مقلقل, مقلقل العيد, Mugalgal]
about: لحم الأضحية مقطعًا صغيرًا ومقلّبًا مع الفلفل الرومي، فطور أول أيام العيد.
course: main
labels: [classic, eid]
serves: 4
minutes: {prep: 15, cook: 45}
picture: saute brown
steps:
- do: نحمّر اللحم في الزيت على نار عالية 10 دقائق.
  add: [lamb 700 g (مكعبات صغيرة), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يجف ماؤه.
- do: نضيف البصل والبهارات والماء، ونغطي على نار هادئة 25 دقيقة.
  add: [onion 2 (شرائح), black-pepper 1 tsp, cumin 1 tsp, coriander 1 tsp, water 0.75 cup]
  timer: 25
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف الفلفل الرومي والطماطم والملح ونقلب على نار عالية 8 دقائق.
  add: [green-bell-pepper 2 (مكعبات), tomato 2 (مكعبات), salt 1.5 tsp]
  timer: 8
  skill: [saute]
  cue: تذبل الخضار وتقل الصلصة.
