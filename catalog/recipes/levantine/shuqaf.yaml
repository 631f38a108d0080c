title: شقف مشوية
aliases: [لحم مشوي, لحمة شقف, Lahm Mishwi]
about: مكعبات من فخذ الغنم تُشك مع اللية والبصل الصغير.
course: main
labels: [eid]
serves: 4
minutes: {prep: 20, cook: 10, wait: 180}
equipment: [شواية, أسياخ]
picture: skewers brown square
steps:
- do: نتبّل اللحم بزيت الزيتون والبهارات، ونتركه في الثلاجة 3 ساعات.
  add: [lamb 800 g (مكعبات من الفخذ), olive-oil 3 tbsp, allspice 1 tsp, black-pepper 0.5 tsp]
  wait: 180
  skill: [marinate]
- do: نشكّه في الأسياخ مع قطع اللية والبصل، ونرشّه بالملح.
  add: [tail-fat 100 g, pearl-onion 200 g, salt 1.5 tsp]
  skill: [skewer]
- do: نشويه على جمر قوي 10 دقائق مع التقليب.
  timer: 10
  skill: [grill]
  cue: تتحمر اللية ويبقى اللحم طريًا.
