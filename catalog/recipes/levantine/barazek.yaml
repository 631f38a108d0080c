title: برازق
aliases: [برازق شامية, Barazek]
about: أقراص دمشقية رقيقة، وجهها سمسم وظهرها فستق.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 35, cook: 16, wait: 30}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نخلط السمن بالسكر البودرة، ثم نضيف الدقيق والبيكنج باودر والحليب والخل ونجمع العجينة.
  add: [ghee 150 g or vegan-butter, powdered-sugar 100 g, flour 320 g, baking-powder 1 tsp, milk 70 ml or water, vinegar 1 tsp]
  skill: [rub-in]
- do: نريحها 30 دقيقة.
  wait: 30
- do: نخلط السمسم بالعسل والماء في صحن، ونضع الفستق في آخر.
  add: [sesame 180 g (محمص), honey 2 tbsp, water 1 tbsp, pistachio 60 g optional (شرائح)]
- do: نكوّر قطعًا صغيرة، ونضغط كل كرة على الفستق ثم نقلبها على السمسم ونرقّها.
  skill: [shape-balls]
- do: نخبزها والسمسم إلى أعلى في فرن مسخَّن إلى 170 درجة 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: تصير ذهبية وتقسو حين تبرد.
