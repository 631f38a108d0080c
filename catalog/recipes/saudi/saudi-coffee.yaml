title: قهوة سعودية
aliases: [قهوة عربية, قهوة شقراء, گهوة, Saudi Coffee, Gahwa]
about: قهوة شقراء خفيفة التحميص بالهيل والزعفران، تُصب للضيف قليلًا في الفنجان.
course: drink
labels: [classic, ramadan, eid]
serves: 6
minutes: {prep: 5, cook: 15, wait: 5}
equipment: [دلة]
picture: hot-drink golden
steps:
- do: نغلي الماء ونضيف البن، ونتركه على نار هادئة 15 دقيقة.
  add: [water 1 l, arabic-coffee 3 tbsp]
  timer: 15
  skill: [simmer]
  cue: تختفي الرغوة.
- do: ندق الهيل ونضعه في الدلة مع الزعفران والقرنفل.
  add: [cardamom 1.5 tbsp, saffron pinch, clove 2]
  skill: [pound]
- do: نصب القهوة في الدلة دون ثفلها ونتركها 5 دقائق، ثم نقدمها مع التمر.
  add: [date 12 optional]
  wait: 5
  skill: [infuse]
  cue: يركد الهيل وتفوح رائحته.
