title: كليبون
aliases: [أونده أونده, كرات الباندان, Klepon]
about: كرات خضراء ينفجر منها سكر النخيل الذائب عند القضم.
course: sweet
serves: 5
minutes: {prep: 35, cook: 10}
equipment: [خلاط]
picture: sweet-bites green ball
steps:
- do: نطحن ورق الباندان مع الماء الدافئ ونصفيه، ونجمع به دقيق الأرز الدبق عجينة لينة.
  add: [pandan-leaf 6, water 160 ml, glutinous-rice-flour 200 g]
  skill: [blend]
- do: نحشو قطعًا صغيرة بسكر النخيل ونكوّرها بإحكام.
  add: [palm-sugar 90 g (مبشور)]
  skill: [stuff]
- do: نسلقها 5 دقائق لكل دفعة.
  timer: 5
  skill: [boil]
  cue: تطفو وتنتفخ قليلًا.
- do: ندحرجها في جوز الهند المبشور مع الملح، ونتركها تفتر قبل الأكل.
  add: [desiccated-coconut 70 g, salt pinch]
