title: رقاقات بالجبنة
aliases: [رقائق جبنة, سيجار بالجبنة, Rakakat]
about: أصابع مقرمشة بالجبن والبقدونس، من مقبلات رمضان في لبنان.
course: side
labels: [ramadan, kids]
serves: 6
minutes: {prep: 30, cook: 12}
picture: rolls golden finger
steps:
- do: نبشر العكاوي والموزاريلا ونخلطهما بالبقدونس.
  add: [akkawi 250 g (منقوع من ملحه), mozzarella 150 g, parsley 0.5 (مفروم)]
  skill: [grate]
- do: نخلط الدقيق بالماء لنصنع لاصقًا.
  add: [flour 1 tbsp, water 2 tbsp]
- do: نحشو طرف كل رقاقة ونطوي جانبيها ونلفها، ونلصق آخرها.
  add: [spring-roll-wrapper 20]
  skill: [seal-pastry]
- do: نقليها على دفعات في زيت حرارته 180 درجة 3 دقائق.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تصير ذهبية.
