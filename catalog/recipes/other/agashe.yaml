title: أقاشي
aliases: [اقاشي, أقاشي لحم, Agashe]
about: شرائح مشوية في غلاف من الفول السوداني والشطة، نشرها الهوسا في السودان.
course: main
serves: 4
minutes: {prep: 30, cook: 15, wait: 60}
equipment: [شواية]
picture: skewers orange
steps:
- do: نطحن الفول السوداني دون أن يتعجن، ونخلطه بالبابريكا والشطة والزنجبيل والثوم والقرفة والملح.
  add: [peanut 150 g (محمص), paprika 1 tbsp, chili-powder 2 tsp, ground-ginger 2 tsp, garlic-powder 2 tsp, cinnamon 0.5 tsp, salt 1.5 tsp]
- do: نشك اللحم في الأعواد المبللة وندهنه بالزيت ونكبسه في الخلطة، ونبرّده ساعة.
  add: [beef-steak 700 g (رقيقة جدًا), skewer 12, vegetable-oil 4 tbsp]
  wait: 60
  skill: [skewer]
- do: نشويه بعيدًا عن الجمر 6 دقائق لكل وجه.
  timer: 6
  skill: [grill]
  cue: تتحمر القشرة وينضج اللحم.
- do: نقدّمه مع البصل والليمون.
  add: [red-onion 1 (حلقات), lime 2]
