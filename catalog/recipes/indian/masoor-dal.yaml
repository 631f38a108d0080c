title: دال العدس الأحمر البنغالي
aliases: [مسور دال, Bengali Masoor Dal]
about: دال رقيق سريع، تعطّره خلطة البذور الخمس البنغالية.
course: main
serves: 4
minutes: {prep: 10, cook: 30}
picture: curry yellow
steps:
- do: نغسل العدس ونسلقه في الماء مع الكركم والفلفل الأخضر بغطاء موارب على نار هادئة 20 دقيقة، ونزيل الرغوة.
  add: [red-lentil 250 g, water 1.1 l, turmeric 0.5 tsp, green-chili 2]
  timer: 20
  skill: [simmer, skim]
  cue: يذوب العدس.
- do: نسخّن زيت الخردل مع البانش فورون والفلفل المجفف، ونحمّر البصل 7 دقائق.
  add: [mustard-oil 2 tbsp, panch-phoron 1.5 tsp, dried-chili 2, onion 1 (شرائح)]
  timer: 7
  skill: [tasha]
  cue: تسمرّ أطراف البصل.
- do: نصب الطشة على العدس مع الملح ونغلي 3 دقائق، ونقدمه مع الليمون الأخضر.
  add: [salt 1.25 tsp, lime 1 optional]
  timer: 3
  cue: يتجانس ويبقى سائلًا.
