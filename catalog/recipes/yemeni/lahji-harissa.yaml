title: هريسة لحجية
aliases: [هريسة يمنية بالفول السوداني, Lahji Peanut Harissa]
about: حلوى من الفول السوداني المطحون والسكر المعقود، يحملها المسافرون هدية من لحج.
course: sweet
serves: 10
minutes: {prep: 20, cook: 30, wait: 120}
equipment: [ميزان حرارة]
picture: tray-sweet red square
steps:
- do: نحمّص الدقيق على نار هادئة 8 دقائق، ونخلطه بالفول السوداني بعد طحنه.
  add: [flour 80 g or chickpea-flour, peanut 350 g (محمص ومقشر)]
  timer: 8
  skill: [toast]
  cue: يصير الدقيق بلون الرمل.
- do: نغلي السكر والماء وعصير الليمون والملون 14 دقيقة حتى 116 درجة.
  add: [sugar 350 g, water 180 ml, lemon-juice 1 tsp, food-colouring pinch optional]
  timer: 14
  skill: [sugar-stages]
  cue: تتكور قطرته لينة في الماء البارد.
- do: نضيف الخليط والزيت والهيل ونقلب بقوة على نار هادئة 5 دقائق.
  add: [vegetable-oil 4 tbsp, ground-cardamom 1 tsp]
  timer: 5
  cue: تترك جوانب القدر.
- do: نكبسها في صينية مدهونة بالزيت ونتركها ساعتين ثم نقطعها.
  add: [vegetable-oil 1 tsp]
  wait: 120
  skill: [set]
