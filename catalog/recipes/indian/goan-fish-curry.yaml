title: كاري سمك غوا
aliases: [كاري السمك الهندي, Goan Fish Curry]
about: غداء كل يوم على ساحل غوا، صلصته برتقالية من جوز الهند والفلفل الكشميري.
course: main
serves: 4
minutes: {prep: 20, cook: 22}
equipment: [خلاط]
picture: curry orange
steps:
- do: نفرك السمك بالكركم ونصف الملح.
  add: [kingfish 600 g (شرائح), turmeric 0.5 tsp, salt 1.5 tsp]
- do: نطحن جوز الهند والثوم والتمر الهندي والبهارات مع الماء حتى تنعم تمامًا.
  add: [coconut 150 g (مبشور), garlic 5, tamarind 20 g (بلا بذور), kashmiri-chili 1 tbsp, coriander-seed 1 tbsp, cumin-seed 1 tsp, water 2 cup]
  skill: [blend]
- do: نشوّح البصل والفلفل الأخضر في زيت جوز الهند 5 دقائق.
  add: [onion 1 (شرائح), green-chili 2, coconut-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نصب الخليط مع باقي الملح ونتركه يغلي برفق 10 دقائق.
  timer: 10
  skill: [simmer]
  cue: تزول رائحة الثوم النيء.
- do: ننزل السمك ونطهوه 7 دقائق، ونهز القدر بدل التقليب.
  timer: 7
  cue: يصير معتمًا ويتفتت بالشوكة.
