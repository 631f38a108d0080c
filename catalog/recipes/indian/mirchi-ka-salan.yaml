title: سالن الفلفل الأخضر
aliases: [ميرتشي كا سالان, صلصة البرياني, Mirchi ka Salan]
about: قرون فلفل في صلصة حامضة، تُقدّم في حيدر آباد بجانب البرياني.
course: sauce
serves: 6
minutes: {prep: 15, cook: 32}
equipment: [خلاط]
picture: curry brown
steps:
- do: ننقع التمر الهندي في ماء ساخن يغمره ونتركه جانبًا. نحمّص الفول السوداني والسمسم وجوز الهند 5 دقائق، ونطحنها مع الماء.
  add: [tamarind 25 g (لب بلا بذور), peanut 60 g or sunflower-seed, sesame 2 tbsp or melon-seed, desiccated-coconut 2 tbsp, water 0.5 cup]
  timer: 5
  skill: [toast, blend]
  cue: تشقرّ قبل طحنها.
- do: نشق الفلفل وننزع بذوره، ونقليه في الزيت 4 دقائق ونرفعه.
  add: [green-chili 150 g (كبير خفيف الحرارة), vegetable-oil 4 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يتبقّع قشره بالأبيض.
- do: نفرقع بذور الخردل وحبة البركة في الزيت، ونشوّح البصل ومعجون الزنجبيل والثوم والكركم 6 دقائق.
  add: [mustard-seed 0.5 tsp, nigella 0.25 tsp, onion 1 (مبشور), ginger-garlic-paste 2 tsp, turmeric 0.25 tsp]
  timer: 6
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نمرس التمر الهندي في نقيعه ونصفيه في القدر، ونضيف المعجون والماء والملح والفلفل، ونطهو على نار هادئة 16 دقيقة.
  add: [water 1.5 cup, salt 1 tsp]
  timer: 16
  skill: [simmer]
  cue: يطفو الزيت.
