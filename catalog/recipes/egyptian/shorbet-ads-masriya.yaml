title: شوربة عدس مصرية
aliases: [عدس أصفر بالشعرية, Egyptian Lentil Soup]
about: عدس يُسلق مع الجزر والطماطم، وتُضاف إليه شعرية محمّرة في ليالي طوبة.
course: soup
labels: [classic, ramadan]
serves: 5
minutes: {prep: 12, cook: 40}
equipment: [خلاط]
picture: soup orange
steps:
- do: نغلي العدس والبصل والجزر والطماطم والبطاطس والثوم في الماء، ونزيل الرغوة ونتركها 28 دقيقة.
  add: [red-lentil 1.5 cup, onion 1, carrot 2, tomato 1, potato 1, garlic 4, water 1.8 l]
  timer: 28
  skill: [skim, simmer]
  cue: يذوب العدس ويلين الجزر.
- do: نطحنها مع الكمون والملح حتى تنعم.
  add: [cumin 2 tsp, salt 2 tsp]
  skill: [blend]
- do: نحمّر الشعرية في القدر مع السمن 3 دقائق.
  add: [vermicelli 4 tbsp optional, ghee 2 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية.
- do: نصب الشوربة في القدر ونغليها بهدوء 6 دقائق، ونقدّمها بالبقدونس ورشة كمون مع الليمون.
  add: [parsley 2 tbsp optional (مفروم), cumin pinch optional, lemon 1 optional (أرباع)]
  timer: 6
  cue: تلين الشعرية.
