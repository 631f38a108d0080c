title: فلافل شامية
aliases: [فلافل, فلافل بالحمص, Falafel]
about: تُصنع في الشام من الحمص وحده منقوعًا غير مسلوق، ويُثقب وسطها لتنضج بالتساوي.
course: breakfast
labels: [classic]
serves: 6
minutes: {prep: 25, cook: 20, wait: 750}
equipment: [محضّرة طعام]
picture: fritters brown ring
steps:
- do: ننقع الحمص في ماء وافر 12 ساعة، ثم نصفيه ونجففه.
  add: [chickpea 400 g, water]
  wait: 720
  skill: [soak]
- do: نطحنه نيئًا دون سلق مع البصل والثوم والبقدونس والبهارات والملح حتى يصير كالرمل الرطب.
  add: [onion 1, garlic 5, parsley 0.5, cumin 2 tsp, coriander 1 tbsp, salt 2 tsp]
  skill: [blend]
- do: نبرّد الخليط في الثلاجة 30 دقيقة.
  wait: 30
- do: نضيف البيكربونات، ونشكّل أقراصًا صغيرة مثقوبة الوسط ونرشّها بالسمسم.
  add: [baking-soda 0.75 tsp, sesame 2 tbsp optional]
  skill: [shape-balls]
- do: نقليها على دفعات في زيت حرارته 175 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: القرص بني مقرمش وناضج من الداخل.
