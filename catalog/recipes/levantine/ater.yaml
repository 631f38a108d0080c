title: قطر بماء الزهر
aliases: [قطر شامي, أطر, شيرة, قطر, شربات الحلويات, شربات الكنافة, شيرة الحلويات, Ater]
about: شراب الحلويات الشامية، يمنع الليمون تبلوره ويعطره ماء الزهر.
course: sauce
labels: [classic]
serves: 12
minutes: {prep: 3, cook: 13, wait: 60}
picture: sauce golden
steps:
- do: نحرّك السكر في الماء على نار متوسطة 4 دقائق.
  add: [sugar 2 cup, water 1 cup]
  timer: 4
  cue: يذوب ويبدأ بالغليان.
- do: نضيف عصير الليمون ونتركه يغلي دون تحريك 8 دقائق.
  add: [lemon-juice 2 tsp]
  timer: 8
  skill: [syrup]
  cue: يغلّف ظهر الملعقة.
- do: نضيف ماء الزهر وماء الورد، ونتركه يبرد ساعة.
  add: [orange-blossom-water 1 tbsp, rose-water 1 tsp]
  wait: 60
