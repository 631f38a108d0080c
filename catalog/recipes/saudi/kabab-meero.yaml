title: كباب ميرو
aliases: [كباب الميرو, كباب مكاوي, Kabab Meero]
about: كباب مكي يُعجن لحمه بدقيق الدخن، ويُصنع تقليديًا من لحم الجمل.
course: main
serves: 4
minutes: {prep: 25, cook: 15, wait: 60}
equipment: [شواية]
picture: meatballs brown oval
steps:
- do: نعجن اللحم مع دقيق الدخن والبصل والثوم والبهارات والملح، ونبرّده ساعة.
  add: [minced-beef 600 g, millet-flour 80 g, onion 1 (مبشور), garlic 4, cumin 2 tsp, coriander 2 tsp, black-pepper 1 tsp, salt 1.5 tsp]
  wait: 60
- do: نشكله قطعًا بيضاوية صغيرة.
  skill: [shape-balls]
- do: نشويه على نار متوسطة 14 دقيقة مع التقليب.
  timer: 14
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي.
- do: نقدمه مع صلصة الطحينة.
  add: [tahini-sauce 0.5 cup optional]
