title: كومبوت الفواكه المجففة الأوزبكي
aliases: [كمبوت, شراب المشمش المجفف الأوزبكي, Uzbek Kompot]
about: شراب بيوت الشاي في وادي فرغانة، يُغلى من مشمش الصيف المجفف.
course: drink
serves: 6
minutes: {prep: 5, cook: 25, wait: 180}
picture: cold-drink golden
steps:
- do: نغسل المشمش المجفف والبرقوق المجفف ونغليهما في الماء بغطاء موارب على نار هادئة 20 دقيقة.
  add: [dried-apricot 160 g, prune 70 g, water 1.8 l]
  timer: 20
  skill: [simmer]
  cue: تنتفخ الثمار.
- do: نضيف الزبيب والسكر ونكمل 5 دقائق.
  add: [raisin 60 g, sugar 70 g]
  timer: 5
  cue: يصير الشراب كهرمانيًا.
- do: نبرّده بثماره 3 ساعات قبل التقديم.
  wait: 180
