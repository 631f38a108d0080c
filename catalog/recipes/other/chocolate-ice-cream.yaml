title: آيس كريم الشوكولاتة
aliases: [ايس كريم شوكولاتة, بوظة شوكولا, جيلاتي شيكولاتة, Chocolate Ice Cream]
about: لا يحتاج إلى آلة ولا إلى تقليب أثناء التجميد.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 15, wait: 490}
equipment: [مضرب كهربائي]
picture: ice-cream dark
steps:
- do: نخلط الكاكاو والقهوة سريعة الذوبان بالماء الساخن حتى يصيرا معجونًا أملس.
  add: [cocoa 50 g, instant-coffee 0.5 tsp optional, water 90 ml (ساخن)]
- do: نحرّك فيه الحليب المكثف والملح، ونتركه يبرد 10 دقائق.
  add: [condensed-milk 395 g or condensed-coconut-milk, salt pinch]
  wait: 10
- do: نخفق الكريمة حتى تحفظ أثر المضرب، ثم نطوي فيها خليط الكاكاو وحبيبات الشوكولاتة.
  add: [whipping-cream 480 ml or coconut-cream (كثيفة وباردة جدًا), chocolate-chips 60 g optional]
  skill: [whip-cream, fold]
- do: ننقله إلى علبة محكمة ونجمّده 8 ساعات.
  wait: 480
