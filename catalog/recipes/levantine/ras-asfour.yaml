title: رأس عصفور
aliases: [لحمة راس عصفور, Ras Asfour]
about: لحم يُقطع صغيرًا كرأس العصفور، ويُشوَّح سريعًا بدبس الرمان.
course: side
serves: 4
minutes: {prep: 15, cook: 15}
picture: saute brown
steps:
- do: نقطّع اللحم مكعبات صغيرة جدًا ونجففه.
  add: [beef-tenderloin 500 g]
  skill: [chop]
- do: نذبّل البصل في السمن 5 دقائق.
  add: [onion 1 (مفروم), ghee 2 tbsp or olive-oil]
  timer: 5
  skill: [saute]
  cue: يشفّ.
- do: نرفع النار ونضيف اللحم والبهارات والملح، ونقلّب 7 دقائق.
  add: [seven-spice 1 tsp, salt 1 tsp]
  timer: 7
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نطفئ النار ونضيف دبس الرمان والصنوبر.
  add: [pomegranate-molasses 2 tbsp, pine-nut 30 g optional (محمص)]
