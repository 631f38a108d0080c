title: تورتيليني بالمرق
aliases: [شوربة تورتليني, Tortellini in Brodo]
about: حلقات صغيرة محشوة تتنازع بولونيا ومودينا نسبتها، وهي هنا بلحم العجل.
course: soup
serves: 6
minutes: {prep: 100, cook: 25, wait: 30}
equipment: [نشّابة أو آلة باستا, مفرمة]
picture: noodle-soup golden ring
steps:
- do: نحمّر لحم العجل في الزبدة على نار متوسطة 10 دقائق.
  group: للحشوة
  add: [veal 200 g (مكعبات صغيرة), butter 15 g or olive-oil]
  timer: 10
  skill: [brown]
  cue: ينضج من الداخل.
- do: حين يبرد نفرمه ناعمًا مع المرتديلا والبارميزان والبيض وجوزة الطيب.
  add: [mortadella 100 g optional (بقرية), parmesan 90 g, egg 1, nutmeg 0.25 tsp]
  skill: [blend]
- do: نعجن الدقيق والبيض حتى تنعم العجينة، ونغطيها 30 دقيقة.
  group: للعجين
  add: [flour 300 g, egg 3]
  wait: 30
  skill: [knead]
- do: نفردها رقيقة جدًا ونقطعها مربعات ضلعها 4 سم ونغطيها. نضع في كل مربع حشوة بحجم الحمصة، ونطويه مثلثًا ونلف طرفيه حول الإصبع ونلصقهما.
  skill: [fresh-pasta, pleat-dumplings]
- do: نغلي المرق مع الملح، ونطهو فيه التورتيليني 4 دقائق ونقدمه بمرقه.
  group: للمرق
  add: [chicken-stock 2 l (مصفى), salt 1.5 tsp]
  timer: 4
  skill: [simmer]
  cue: تطفو الحبات وتلين عقدتها.
