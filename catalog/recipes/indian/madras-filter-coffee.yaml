title: قهوة مدراس المقطرة
aliases: [فلتر كوفي, قهوة هندية بالحليب, South Indian Filter Coffee]
about: قهوة مركّزة تقطر ببطء، وتُصب مع الحليب بين كوبين حتى ترغو.
course: drink
serves: 2
minutes: {prep: 5, cook: 5, wait: 15}
equipment: [مقطرة قهوة معدنية]
picture: hot-drink brown
steps:
- do: نضغط البن برفق في المقطرة، ونصب الماء المغلي ونغطيها 15 دقيقة.
  add: [coffee 4 tbsp (محمص غامق), water 150 ml]
  wait: 15
  skill: [infuse]
  cue: تتجمع في الأسفل قهوة داكنة مركّزة.
- do: نسخّن الحليب مع السكر 5 دقائق.
  add: [milk 300 ml or oat-milk, sugar 3 tsp]
  timer: 5
  cue: يبدأ بالفوران.
- do: نخلطه بالقهوة المقطّرة، ونسكبه بحذر من كوب إلى آخر حتى تعلوه الرغوة.
