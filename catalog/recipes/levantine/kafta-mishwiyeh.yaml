title: كفتة لبنانية مشوية
aliases: [كفتة مشوية بالبقدونس, Lebanese Kafta]
about: كفتة مشاوي الأحد في لبنان، وفيها من البقدونس والبصل ما يبقيها طرية.
course: main
serves: 4
minutes: {prep: 25, cook: 10, wait: 30}
equipment: [شواية]
picture: skewers brown finger
steps:
- do: نفرم البصل والبقدونس ناعمًا جدًا ونعصر ماءهما.
  add: [onion 1, parsley 1]
  skill: [chop]
- do: ندعكهما باللحم والبهارات والملح، ونبرّد الخليط 30 دقيقة.
  add: [minced-beef 700 g (بدهنه), seven-spice 2 tsp, salt 1.5 tsp]
  wait: 30
- do: نشكّله أصابع طويلة حول الأعواد.
  add: [skewer 10]
  skill: [skewer]
- do: نشويها على نار قوية 10 دقائق مع التقليب.
  timer: 10
  skill: [grill]
  cue: تتحمر ولا أثر للون الوردي.
