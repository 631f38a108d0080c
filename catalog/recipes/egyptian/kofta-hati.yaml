title: كفتة الحاتي
aliases: [كفتة مشوية مصرية, كفتة على الفحم, Kofta El Hati]
about: كفتة محلات الكباب في القاهرة، سرها دهن الضأن والبصل المعصور جيدًا.
course: main
labels: [classic, guests]
serves: 4
minutes: {prep: 30, cook: 12, wait: 60}
equipment: [شواية, أسياخ عريضة]
picture: skewers brown finger
steps:
- do: نبشر البصل ونعصره حتى يجف.
  add: [onion 2]
  skill: [grate]
- do: ندعك اللحم واللية مع البصل والملح والبهارات حتى يتماسك، ونبرّده ساعة.
  add: [minced-beef 650 g, tail-fat 150 g (مفرومة), salt 1.5 tsp, black-pepper 1 tsp, allspice 0.5 tsp, nutmeg 0.25 tsp]
  wait: 60
- do: نضغط اللحم على الأسياخ بيد مبللة أصابع متساوية.
  skill: [skewer]
- do: نشويها فوق جمر متوسط بلا لهب 12 دقيقة مع التقليب المتكرر.
  timer: 12
  skill: [grill]
  cue: تتحمر ولا أثر للون الوردي في وسطها.
- do: نسحبها على فرشة من البقدونس.
  add: [parsley 1]
