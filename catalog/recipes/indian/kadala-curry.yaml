title: كادالا كاري
aliases: [كاري الحمص الأسود, Kadala Curry]
about: حمص أسود في صلصة جوز هند محمّص، من أطباق الفطور في كيرلا.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 115, wait: 480}
equipment: [خلاط]
picture: beans dark
steps:
- do: ننقع الحمص الأسود 8 ساعات ونصفيه.
  add: [black-chickpea 250 g]
  wait: 480
  skill: [soak]
- do: نغليه في الماء ثم نغطيه على نار هادئة 90 دقيقة.
  add: [water 1.4 l]
  timer: 90
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نحمّص جوز الهند والشمر 8 دقائق، ونضيف البهارات بعيدًا عن النار، ثم نطحنها مع الماء.
  add: [coconut 90 g (مبشور), fennel-seed 1 tsp, coriander 1 tbsp, kashmiri-chili 2 tsp, garam-masala 1 tsp, water 0.5 cup]
  timer: 8
  skill: [toast, blend]
  cue: يصير جوز الهند بنيًا.
- do: نفرقع بذور الخردل في زيت جوز الهند، ونشوّح البصل والزنجبيل وورق الكاري 7 دقائق.
  add: [mustard-seed 1 tsp, coconut-oil 2 tbsp, onion 1 (شرائح), ginger 15 g, curry-leaf 12]
  timer: 7
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الحمص بمائه والمعجون والملح ونطهو 12 دقيقة.
  add: [salt 1.5 tsp]
  timer: 12
  cue: يثخن المرق ويدكن.
