title: زبدية جمبري
aliases: [زبدية قريدس, جمبري بالفخارة غزاوي, Zibdiyet Gambari]
about: روبيان غزة بالطماطم والشبت والفلفل الحار، يُخبز في زبدية الفخار.
course: main
serves: 4
minutes: {prep: 20, cook: 35}
equipment: [فرن, وعاء فخار]
picture: tagine red
steps:
- do: نذبّل البصل في زيت الزيتون 6 دقائق.
  add: [onion 2 (مفروم), olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يشفّ.
- do: ندق الثوم والفلفل الحار والشبت مع الملح.
  add: [garlic 5, green-chili 2, dill 0.5, salt 1.25 tsp]
  skill: [pound]
- do: نضيفها إلى البصل مع الطماطم ومعجونها والكمون، ونطهو 15 دقيقة.
  add: [tomato 6 (مفرومة), tomato-paste 1 tbsp, cumin 1 tsp]
  timer: 15
  skill: [reduce]
  cue: تتسبك الصلصة.
- do: نخلط الروبيان بالصلصة في الفخار وننثر السمسم، ونخبزه في الفرن على 220 درجة 12 دقيقة.
  add: [shrimp 700 g (مقشر), sesame 1 tbsp optional]
  timer: 12
  skill: [bake]
  cue: يتقوس الروبيان ويصير معتمًا.
