title: شاي كشري بالنعناع
aliases: [شاي مصري, شاي كشري, Koshary Tea]
about: شاي الوجه البحري الخفيف، يُصب ماؤه على الورق في الكوب ولا يُغلى معه.
course: drink
serves: 2
minutes: {prep: 2, cook: 4, wait: 3}
picture: hot-drink red
steps:
- do: نوزع الشاي والسكر والنعناع على الأكواب.
  add: [tea 2 tsp (ناعم), sugar 4 tsp, mint 5 g]
- do: نسخّن الماء نحو 4 دقائق ونصبه فوقها.
  add: [water 2 cup]
  timer: 4
  cue: يغلي بقوة قبل الصب.
- do: نقلّبه ونتركه 3 دقائق حتى يرسب التفل.
  wait: 3
  skill: [infuse]
  cue: يصفو لونه ويحمرّ.
