title: كروستاتا بالمربى
aliases: [تارت المربى الإيطالي, باستا فرولا, عجينة التارت, Crostata]
about: فطيرة البيوت الإيطالية، يُعرف وجهها بشبكة الشرائط.
course: sweet
serves: 8
minutes: {prep: 25, cook: 35, wait: 60}
equipment: [فرن, قالب تارت 24 سم]
picture: tart orange
steps:
- do: نفرك الدقيق بالزبدة حتى يصير كالرمل، ونجمعه سريعًا بالسكر والبيض والصفار وبشر الليمون، ونبرّده ساعة.
  add: [flour 300 g, butter 150 g or vegan-butter (باردة), sugar 110 g, egg 1, egg-yolk 1, lemon-zest 1 tsp]
  wait: 60
  skill: [rub-in]
- do: نفرد ثلثيه بسمك 5 مم في القالب ونثقبه، ونمد المربى، ونشبك فوقه شرائط من الباقي.
  add: [apricot-jam 350 g]
  skill: [roll-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 35 دقيقة، ونقطعها باردة.
  timer: 35
  skill: [bake]
  cue: تصير الشرائط ذهبية.
