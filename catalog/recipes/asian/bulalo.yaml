title: بولالو
aliases: [شوربة النخاع الفلبينية, Bulalo]
about: شوربة إقليم باتانغاس، من موزة البقر بعظمها ونخاعها.
course: soup
serves: 5
minutes: {prep: 15, cook: 175}
picture: soup golden
steps:
- do: نغلي موزة البقر 8 دقائق ثم نغسلها.
  add: [beef-shank 1.3 kg (بالعظم)]
  timer: 8
  skill: [blanch]
  cue: تخرج الرغوة.
- do: نطهوها في الماء مع البصل والفلفل الأسود والملح مغطاة على نار هادئة 145 دقيقة.
  add: [water 2.4 l, onion 2 (أرباع), black-peppercorn 2 tsp, salt 2.5 tsp]
  timer: 145
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الذرة والبطاطس 20 دقيقة، ومعهما الملفوف الصيني في آخرها.
  add: [corn-on-the-cob 2 (قطع), potato 2 (أرباع), napa-cabbage 300 g (قطع كبيرة)]
  timer: 20
  cue: تلين البطاطس.
