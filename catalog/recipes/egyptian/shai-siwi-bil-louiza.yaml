title: شاي سيوي باللويزة
aliases: [شاي زردة, Siwan Lemongrass Tea]
about: شاي جلسات الواحة، يُعطّر بحشيشة الليمون التي يسميها أهلها اللويزة.
course: drink
serves: 4
minutes: {prep: 4, cook: 7, wait: 4}
picture: hot-drink golden
steps:
- do: نغلي الشاي الأخضر والسكر في الماء على نار هادئة 7 دقائق.
  add: [green-tea 1 tbsp, sugar 3 tbsp, water 2.5 cup]
  timer: 7
  skill: [simmer]
  cue: يصير كهرمانيًا.
- do: نطفئ النار ونضيف عشبة الليمون، ونغطيه 4 دقائق.
  add: [lemongrass 2 (مدقوقة)]
  wait: 4
  skill: [infuse]
  cue: تفوح رائحتها.
- do: نصبه من ارتفاع في أكواب صغيرة حتى يرغي.
