title: إمرتي
aliases: [جانغري, أمرتي, Imarti]
about: قريبة الجليبي، تُصنع من عدس الأوراد وتُرسم في الزيت على شكل زهرة.
course: sweet
serves: 8
minutes: {prep: 35, cook: 40, wait: 245}
equipment: [خلاط]
picture: fried-sweet orange ring
steps:
- do: ننقع العدس 4 ساعات ونصفيه.
  add: [urad-dal 180 g]
  wait: 240
  skill: [soak]
- do: نطحنه بالماء البارد حتى ينعم تمامًا، ونخفقه مع النشا والملون حتى يخف كالرغوة.
  add: [water 110 ml, cornstarch 2 tbsp, food-colouring pinch optional (برتقالي)]
  skill: [blend, whisk]
- do: نغلي السكر والماء والهيل 8 دقائق ونضيف ماء الورد.
  group: للقطر
  add: [sugar 450 g, water 260 ml, cardamom 4, rose-water 2 tsp]
  timer: 8
  skill: [syrup]
  cue: يثخن كالعسل الخفيف.
- do: نرسم بكيس الحلواني حلقة وحولها عرى صغيرة في زيت على 150 درجة، ونقليها 6 دقائق ونقلبها مرة.
  group: للقلي
  add: [piping-bag 1, vegetable-oil (للقلي)]
  timer: 6
  skill: [pipe-fry]
  cue: تقرمش وعجينها ناضج من الداخل.
- do: ننقعها في القطر الدافئ 4 دقائق ثم نصفيها.
  wait: 4
