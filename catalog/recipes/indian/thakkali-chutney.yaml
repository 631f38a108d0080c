title: تشاتني الطماطم
aliases: [شطني أحمر, كارا تشاتني, Tomato Chutney]
about: صلصة تاميلية حارة من الطماطم والبصل، تُطبخ أولًا ثم تُطحن.
course: sauce
serves: 5
minutes: {prep: 10, cook: 16}
equipment: [خلاط]
picture: sauce red
steps:
- do: نشوّح الفلفل المجفف والبصل والثوم في ثلثي الزيت 5 دقائق.
  add: [dried-chili 4, onion 1 (مقطع), garlic 4, vegetable-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الطماطم والملح ونطبخ 10 دقائق، ثم نطحن الخليط حين يفتر.
  add: [tomato 4 (مقطعة), salt 0.75 tsp]
  timer: 10
  skill: [blend]
  cue: تتهرأ الطماطم ويجف ماؤها.
- do: نفرقع بذور الخردل وورق الكاري في باقي الزيت دقيقة ونخلطها به.
  add: [mustard-seed 0.5 tsp, curry-leaf 8]
  timer: 1
  skill: [tasha]
  cue: يقرمش الورق.
