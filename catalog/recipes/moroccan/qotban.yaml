title: القطبان المغربية
aliases: [بروشيت اللحم, قضبان, Moroccan Lamb Brochettes]
about: أسياخ لحم صغيرة القطع تتخللها الشحمة، تُشوى في استراحات الطرق وأيام العيد.
course: main
labels: [classic, eid]
serves: 4
minutes: {prep: 25, cook: 10, wait: 120}
equipment: [شواية فحم, أسياخ]
picture: skewers brown
steps:
- do: نخلط اللحم واللية بالبصل والبقدونس والبهارات والملح، ونتركه في الثلاجة ساعتين.
  add: [lamb-leg 700 g (مكعبات صغيرة), tail-fat 100 g (مكعبات), onion 1 (مفروم ناعمًا), parsley 0.5 (مفروم), cumin 1.5 tsp, paprika 2 tsp, black-pepper 0.5 tsp, salt 1.25 tsp]
  wait: 120
  skill: [marinate]
- do: نشكّ اللحم في الأسياخ ونجعل قطعة لية في وسط كل سيخ.
  skill: [skewer]
- do: نشويها على جمر قوي 10 دقائق مع التقليب، ونرشها بالكمون.
  add: [cumin 1 tsp]
  timer: 10
  skill: [grill]
  cue: تتحمر أطرافها وتبقى طرية.
