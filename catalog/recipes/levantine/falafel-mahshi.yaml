title: فلافل محشية بالبصل والسماق
aliases: [فلافل محشي, فلافل مقدسية, Stuffed Falafel]
about: أقراص كبيرة في قلبها بصل وسماق وشطة، تكثر في رمضان في القدس وعمّان.
course: breakfast
serves: 6
minutes: {prep: 45, cook: 28, wait: 720}
equipment: [محضّرة طعام]
picture: fritters brown oval
steps:
- do: ننقع الحمص في الماء 12 ساعة ونصفيه.
  add: [chickpea 400 g, water]
  wait: 720
  skill: [soak]
- do: نطحنه نيئًا دون سلق مع الثوم والبقدونس والبهارات والملح، ثم نضيف البيكربونات.
  add: [garlic 4, parsley 1, cumin 2 tsp, coriander 2 tsp, salt 1.75 tsp, baking-soda 0.5 tsp]
  skill: [blend]
- do: نذبّل البصل في زيت الزيتون 8 دقائق، ونخلطه بالسماق والشطة.
  group: للحشوة
  add: [onion 2 (مفروم), olive-oil 2 tbsp, sumac 2 tbsp, chili-flakes 1 tsp]
  timer: 8
  skill: [saute]
  cue: يلين ويجف.
- do: نبسط قطعة من العجينة في الكف ونحشوها ونغلقها، ونرشّها بالسمسم.
  add: [sesame 3 tbsp optional]
  skill: [stuff]
- do: نقليها على دفعات في زيت حرارته 170 درجة 6 دقائق.
  add: [vegetable-oil]
  timer: 6
  skill: [deep-fry]
  cue: القرص بني وناضج من الداخل.
