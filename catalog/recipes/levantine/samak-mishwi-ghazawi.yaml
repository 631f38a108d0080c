title: سمك مشوي بالدقة الغزاوية
aliases: [دنيس بالشبت والفلفل, Gazan Baked Fish]
about: سمك بحر غزة، يُملأ بطنه بالشبت والثوم والفلفل الأخضر.
course: main
serves: 4
minutes: {prep: 20, cook: 25, wait: 30}
equipment: [فرن]
picture: whole-fish green
steps:
- do: ندق الثوم والفلفل الحار والشبت مع الكمون والملح، ونضيف عصير الليمون وزيت الزيتون.
  add: [garlic 8, green-chili 3, dill 1, cumin 2 tsp, salt 2 tsp, lemon-juice 4 tbsp, olive-oil 4 tbsp]
  skill: [pound]
- do: نشرّط السمك وندهنه بالخليط من الداخل والخارج، ونتركه في الثلاجة 30 دقيقة.
  add: [sea-bream 1.5 kg (منظف)]
  wait: 30
  skill: [marinate]
- do: نغطيه بشرائح الطماطم، ونشويه في فرن مسخَّن إلى 220 درجة 25 دقيقة.
  add: [tomato 2]
  timer: 25
  skill: [roast]
  cue: يبيضّ وينفصل عن الحسك.
