title: قطايف مصرية مقلية
aliases: [قطايف بالسوداني وجوز الهند, Egyptian Fried Qatayef]
about: تُشترى أقراصها من الكنفاني، وتُحشى في البيت بالسوداني والزبيب وجوز الهند.
course: sweet
labels: [classic, ramadan]
serves: 6
minutes: {prep: 25, cook: 22, wait: 20}
picture: fried-sweet golden crescent
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق.
  group: للقطر
  add: [sugar 300 g, water 180 ml, lemon-juice 1 tsp]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: نصب القطر في وعاء واسع ونتركه 45 دقيقة حتى يبرد، ونحشو القطايف في الأثناء.
  wait: 45
- do: نخلط الفول السوداني والزبيب وجوز الهند والسكر والقرفة.
  group: للقطايف
  add: [peanut 120 g or hazelnut or sunflower-seed (محمص مجروش), raisin 40 g, desiccated-coconut 3 tbsp, sugar 2 tbsp, cinnamon 0.5 tsp]
- do: نضع الحشو على الوجه المثقب للقطايف، ونطويها ونضغط حوافها جيدًا.
  add: [qatayef 500 g]
  skill: [seal-pastry]
- do: نقليها في زيت غزير على 180 درجة دقيقتين لكل وجه، ثم نغمسها في القطر ونصفيها.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
