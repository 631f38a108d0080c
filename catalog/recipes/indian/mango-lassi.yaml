title: لاسي المانجو
aliases: [مانجو لاسي, لسي, Mango Lassi]
about: شراب زبادي كثيف، يُصنع في الصيف من المانجو الناضج الخالي من الألياف.
course: drink
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink yellow
steps:
- do: نقشر المانجو ونطحن لبه مع السكر والهيل.
  add: [mango 500 g, sugar 2 tbsp, ground-cardamom 0.25 tsp]
  skill: [blend]
- do: نضيف الزبادي والحليب والثلج، ونخلط حتى تعلوه رغوة ونقدمه فورًا.
  add: [yogurt 450 g or coconut-yogurt, milk 150 ml or water, ice 6]
