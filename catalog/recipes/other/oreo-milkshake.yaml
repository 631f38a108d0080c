title: ميلك شيك أوريو
aliases: [ميلك شيك الأوريو, مخفوق الأوريو, عصير أوريو, Oreo Milkshake]
about: مخفوق ثخين يدخله البسكويت في آخر لحظة لتبقى فيه قطع صغيرة.
course: drink
labels: [kids]
serves: 2
minutes: {prep: 5}
equipment: [خلاط]
picture: cold-drink cream
steps:
- do: نخفق الآيس كريم مع الحليب في الخلاط ثواني قليلة حتى ينعم ولا يذوب.
  add: [ice-cream 250 g (بالفانيليا), milk 250 ml (بارد جدًا)]
  skill: [blend]
- do: نكسّر الأوريو فوقه ونشغّل الخلاط نبضات قصيرة.
  add: [oreo-biscuit 70 g or gluten-free-biscuit]
- do: نخطّط جدران الكؤوس بصوص الشوكولاتة، ونصبّ المخفوق ونقدّمه حالًا.
  add: [chocolate-sauce 2 tbsp optional]
