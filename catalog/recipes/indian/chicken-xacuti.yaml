title: دجاج شاكوتي
aliases: [شاكوتي غوا, Chicken Xacuti]
about: كاري من غوا يأخذ لونه البني من جوز الهند المحمّص، ويُعطّر بجوزة الطيب.
course: main
serves: 4
minutes: {prep: 25, cook: 55}
equipment: [خلاط]
picture: curry brown
steps:
- do: ننقع التمر الهندي في الماء الساخن ونتركه جانبًا. نحمّص جوز الهند مع البهارات الصحيحة على نار هادئة 10 دقائق مع التقليب.
  add: [tamarind 15 g (لب بلا بذور), water 1 cup, coconut 150 g (مبشور), coriander-seed 2 tbsp, fennel-seed 1 tsp, black-peppercorn 1 tsp, dried-chili 5, clove 4, star-anise 1]
  timer: 10
  skill: [toast]
  cue: يصير جوز الهند بنيًا دون احتراق.
- do: نطحنه مع الثوم والزنجبيل والكركم والماء حتى ينعم تمامًا.
  add: [garlic 6, ginger 20 g, turmeric 0.5 tsp, water 1 cup]
  skill: [blend]
- do: نشوّح البصل في زيت جوز الهند حتى يذبل، ثم نحمّر معه الدجاج والملح، ويستغرق ذلك كله 14 دقيقة.
  add: [onion 2 (مفروم), coconut-oil 3 tbsp, chicken-pieces 1 kg, salt 2 tsp]
  timer: 14
  skill: [saute, brown]
  cue: يصير الدجاج ذهبيًا.
- do: نمرس التمر الهندي في نقيعه ونصفيه في القدر، ونضيف المعجون وجوزة الطيب، ونطهو مغطى على نار هادئة 28 دقيقة.
  add: [nutmeg 0.25 tsp]
  timer: 28
  skill: [simmer]
  cue: لا أثر للون الوردي عند العظم.
