title: كاري بانانغ باللحم
aliases: [بانانج كاري, Panang Curry]
about: كاري كثيف قليل المرق، يميزه الفول السوداني المطحون وخيوط ورق الليمون.
course: main
serves: 3
minutes: {prep: 12, cook: 12}
picture: curry orange
steps:
- do: ندق الفول السوداني ناعمًا مع الكمون والكزبرة المطحونة، ونمزجه بمعجون الكاري الأحمر.
  add: [peanut 25 g optional (محمص), cumin 0.5 tsp, coriander 1 tsp, red-curry-paste 2.5 tbsp]
  skill: [pound]
- do: نطهو المعجون في نصف حليب جوز الهند 6 دقائق.
  add: [coconut-milk 350 ml]
  timer: 6
  skill: [reduce]
  cue: يثخن وينفصل دهنه.
- do: نضيف اللحم وباقي الحليب وصلصة السمك وسكر النخيل ونطهو 5 دقائق، وننثر ورق الليمون.
  add: [beef-tenderloin 400 g (شرائح رقيقة), fish-sauce 1 tbsp or salt 0.5 tsp, palm-sugar 1.5 tbsp, lime-leaf 5 (خيوط)]
  timer: 5
  cue: ينضج اللحم وتغلفه الصلصة.
