title: تشاتني جوز الهند
aliases: [شطني النارجيل, صلصة الدوسا, Coconut Chutney]
about: صلصة بيضاء تُطحن كل صباح في جنوب الهند لترافق الإدلي والدوسا.
course: sauce
serves: 5
minutes: {prep: 10, cook: 2}
equipment: [خلاط]
picture: dip white
steps:
- do: نطحن جوز الهند والحمص المحمص والفلفل الأخضر والزنجبيل والملح مع الماء.
  add: [coconut 130 g (مبشور), roasted-chickpea 2 tbsp, green-chili 2, ginger 5 g, salt 0.5 tsp, water 160 ml]
  skill: [blend]
- do: نقلي بذور الخردل والفلفل المجفف وورق الكاري في زيت جوز الهند دقيقة، ونصبها فوقه ونقدمه في يومه.
  add: [mustard-seed 0.5 tsp, dried-chili 1, curry-leaf 8, coconut-oil 1 tbsp]
  timer: 1
  skill: [tasha]
  cue: تفرقع البذور.
