title: مربى قشر النارنج
aliases: [نارنج معقود, مربى أبو صفير, Candied Bitter Orange Peel]
about: لفائف قشر من شجرة البيت الدمشقي، تُحلّى من مرارتها وتُعقد بالقطر.
course: sweet
serves: 14
minutes: {prep: 45, cook: 85, wait: 2880}
equipment: [مرطبان معقم]
picture: fruit orange spiral
steps:
- do: نبشر سطح النارنج بشرًا خفيفًا، وننزع قشره شرائح طولية.
  add: [bitter-orange 8]
  skill: [grate]
- do: نسلق القشر في الماء 20 دقيقة.
  add: [water]
  timer: 20
  skill: [boil]
  cue: يلين.
- do: ننقعه في ماء بارد في الثلاجة 48 ساعة، ونبدّل الماء صباحًا ومساء.
  wait: 2880
  skill: [soak]
- do: نلف كل شريحة وننظم اللفائف في خيط.
  add: [twine]
- do: نطهوها في السكر والماء دون غطاء على نار هادئة 60 دقيقة، ونضيف عصير الليمون في آخرها.
  add: [sugar 800 g, water 3 cup, lemon-juice 2 tbsp]
  timer: 60
  skill: [jam]
  cue: يشفّ القشر ويثخن القطر.
- do: ننزع الخيط ونحفظها بقطرها في الثلاجة.
