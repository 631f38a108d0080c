title: أرز بالخلطة
aliases: [رز بالخلطة والمكسرات, رز بني بالكبد, Roz Bil Khalta]
about: أرز العزائم البني، يأخذ لونه من سكر مكرمل ويُغطى بالكبد والزبيب.
course: side
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 42}
picture: rice-platter brown
steps:
- do: نذيب السكر في قدر جافة على نار متوسطة 4 دقائق.
  add: [sugar 2 tbsp]
  timer: 4
  skill: [caramel]
  cue: يصير بنيًا محمرًا دون دخان.
- do: نضيف السمن والأرز المصفى جيدًا والقرفة والملح، ثم المرق الساخن بحذر، ونغطيه على نار هادئة 22 دقيقة.
  add: [ghee 2 tbsp or vegetable-oil, short-grain-rice 2.5 cup, cinnamon 0.5 tsp, salt 1.5 tsp, chicken-stock 3.5 cup]
  timer: 22
  skill: [absorb-rice]
  cue: ينضج الأرز بلون بني متساو.
- do: نحمّر اللوز في السمن 3 دقائق، ونلحق به الزبيب ثم نرفعهما.
  group: للخلطة
  add: [almond 70 g optional, ghee 2 tbsp or vegetable-oil, raisin 60 g]
  timer: 3
  cue: يشقرّ اللوز وينتفخ الزبيب.
- do: نشوّح البصل والكبدة في المقلاة نفسها مع الملح والبهارات 10 دقائق.
  add: [onion 1 (مفروم), chicken-liver 300 g (مقطعة), salt 0.5 tsp, mixed-spice 1 tsp]
  timer: 10
  skill: [saute]
  cue: لا أثر للون الوردي في الكبدة.
- do: نغرف الأرز ونغطيه بالكبدة واللوز والزبيب.
