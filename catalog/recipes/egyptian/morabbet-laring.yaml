title: مربى اللارنج
aliases: [مربة لارنج, مربى قشر النارنج المصرية, Egyptian Bitter Orange Preserve]
about: قشور النارنج تُلف وتُنظم في خيط كالعقد، ثم تُعقد في الشراب.
course: sweet
serves: 20
minutes: {prep: 40, cook: 75, wait: 2880}
equipment: [برطمان معقم, إبرة طبخ]
picture: sauce orange
steps:
- do: نبشر سطح النارنج بخفة، ونقطّع قشره شرائح نلفها وننظمها في الخيط.
  add: [bitter-orange 8, twine]
  skill: [grate]
- do: نسلقها في ماء وفير 25 دقيقة.
  timer: 25
  skill: [boil]
  cue: تلين القشور.
- do: ننقعها في الثلاجة 48 ساعة، ونغيّر الماء مرارًا حتى تخف مرارتها.
  wait: 2880
- do: نذيب السكر في الماء ونضيف القشور وعصير الليمون، ونطبخها مكشوفة على نار هادئة 50 دقيقة.
  add: [sugar 800 g, water 3 cup, lemon-juice 2 tbsp]
  timer: 50
  skill: [jam]
  cue: تشف القشور ويثخن الشراب.
- do: نسحب الخيط ونعبئها بشرابها، ونحفظها في الثلاجة.
