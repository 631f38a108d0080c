title: مانتي تركي
aliases: [مانتي قيصري, منتي بالزبادي, Turkish Manti]
about: صرر عجين صغيرة جدًا، يُقال في قيصري إن الملعقة تتسع لأربعين منها.
course: main
serves: 5
minutes: {prep: 90, cook: 15, wait: 30}
equipment: [شوبك]
picture: dumplings white
steps:
- do: نعجن الدقيق والبيض والملح والماء عجينة قاسية، ونغطيها 30 دقيقة.
  add: [flour 400 g, egg 1, salt 1 tsp, water 150 ml]
  wait: 30
  skill: [knead]
- do: نخلط اللحم بالبصل والملح والفلفل الأسود.
  add: [minced-beef 250 g, onion 1 (مبشور ومعصور), salt 0.5 tsp, black-pepper 0.5 tsp]
- do: نفرد العجين بسمك مليمتر ونقطعه مربعات ضلعها 3 سم، ونحشوها ونجمع زواياها الأربع.
  skill: [roll-dough, pleat-dumplings]
- do: نسلقها في ماء وفير يغلي 12 دقيقة ونصفيها.
  timer: 12
  cue: يلين العجين ولا أثر للون الوردي في الحشوة.
- do: نقلّب معجون الطماطم والفلفل الحلبي والنعناع في الزبدة دقيقتين.
  add: [tomato-paste 1 tbsp, aleppo-pepper 2 tsp, dried-mint 2 tsp, butter 60 g or olive-oil]
  timer: 2
  cue: يحمرّ الدهن.
- do: نغطي الصرر بالزبادي المخفوق بالثوم، ثم بالصلصة.
  add: [yogurt 500 g or soy-yogurt, garlic 2]
