title: مرشوشة السلق بالأرز
aliases: [السلق بالروز, Moroccan Chard with Rice]
about: سلق مطبوخ بزيت الزيتون يُنثر عليه قليل من الأرز ليشرب ماءه.
course: side
serves: 4
minutes: {prep: 15, cook: 33}
picture: vegetables green
steps:
- do: نشوّح البصل في زيت الزيتون، ونضيف السلق والكزبرة الخضراء والبهارات والملح ونقلّب 8 دقائق.
  add: [onion 1 (مفروم), olive-oil 5 tbsp, chard 800 g (مفروم بسيقانه), cilantro 0.5, paprika 2 tsp, cumin 0.5 tsp, salt 1 tsp]
  timer: 8
  skill: [saute]
  cue: يذبل السلق ويطلق ماءه.
- do: ننثر الأرز ونضيف الماء، ونغطي على نار هادئة 25 دقيقة.
  add: [short-grain-rice 70 g, water 120 ml]
  timer: 25
  skill: [simmer]
  cue: يلين الأرز ويجف الماء.
- do: نقدمه دافئًا مع عصير الليمون.
  add: [lemon-juice 1 tbsp]
