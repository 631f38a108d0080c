title: سوبيا مصرية
aliases: [سوبيا بجوز الهند, Egyptian Sobia]
about: شراب رمضان الأبيض من الأرز وجوز الهند والحليب، يُباع في أكياس قبل المغرب.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 25, wait: 120}
equipment: [خلاط]
picture: cold-drink white
steps:
- do: نسلق الأرز في الماء على نار هادئة 25 دقيقة.
  add: [short-grain-rice 4 tbsp, water 2 cup]
  timer: 25
  skill: [simmer]
  cue: يتهرى تمامًا.
- do: نطحنه بمائه مع الحليب البارد وحليب جوز الهند والسكر والفانيليا.
  add: [milk 3 cup or rice-milk, coconut-milk 250 ml, sugar 120 g, vanilla 1 tsp]
  skill: [blend]
- do: نصفيه ونبرّده ساعتين، ونرجّه قبل الصب.
  wait: 120
