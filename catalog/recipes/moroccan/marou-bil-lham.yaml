title: مارو باللحم الصحراوي
aliases: [مارو ولحم, أرز بلحم الإبل, Sahrawi Rice with Camel]
about: مارو هو الأرز بالحسانية، ويُطبخ في مرق لحم الإبل بتوابل قليلة جدًا.
course: main
serves: 5
minutes: {prep: 15, cook: 155, wait: 10}
picture: rice-platter cream
steps:
- do: نحمّر اللحم مع البصل في الزيت على نار متوسطة 12 دقيقة.
  add: [camel 800 g (قطع), onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 12
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والملح والفلفل الأسود، ونغطي على نار هادئة ساعتين.
  add: [water 1.5 l, salt 2.5 tsp, black-pepper 1 tsp]
  timer: 120
  skill: [stew]
  cue: يطرى اللحم.
- do: نضيف الأرز ونضبط المرق حتى يعلوه بعرض إصبع، ونغطيه على نار هادئة 22 دقيقة.
  add: [short-grain-rice 500 g (مغسول)]
  timer: 22
  skill: [absorb-rice]
  cue: يتشرب الأرز المرق ويلين.
- do: نتركه مغطى 10 دقائق، ثم نغرفه في صحن واحد واللحم في وسطه.
  wait: 10
