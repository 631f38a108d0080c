title: جليبي
aliases: [جلابي, زلابية هندية, Jalebi]
about: حلزونات مقرمشة من خليط مخمّر، تمتلئ بقطر الزعفران وتؤكل ساخنة.
course: sweet
serves: 6
minutes: {prep: 20, cook: 30, wait: 720}
equipment: [قارورة ضغط]
picture: fried-sweet orange spiral
steps:
- do: نخفق الدقيق والنشا والزبادي والماء، ونغطي الخليط في مكان دافئ 12 ساعة.
  add: [flour 160 g, cornstarch 2 tbsp, yogurt 60 g or coconut-yogurt, water 160 ml]
  wait: 720
  skill: [ferment]
  cue: تظهر فقاعات ورائحة حامضة خفيفة.
- do: نغلي السكر والماء والزعفران والهيل 8 دقائق، ونضيف عصير الليمون.
  group: للقطر
  add: [sugar 350 g, water 180 ml, saffron pinch, ground-cardamom 0.25 tsp, lemon-juice 1 tsp]
  timer: 8
  skill: [syrup]
  cue: تمتد قطرة مبرّدة خيطًا قصيرًا بين إصبعين.
- do: نخفق البيكربونات في الخليط ونملأ القارورة، ونرسم حلزونات في زيت غزير على 175 درجة ونقليها 3 دقائق.
  group: للقلي
  add: [baking-soda 0.25 tsp, vegetable-oil (للقلي)]
  timer: 3
  skill: [pipe-fry]
  cue: تصير صلبة ذهبية.
- do: نغمسها فورًا في القطر الدافئ دقيقة ثم نرفعها.
  wait: 1
