title: ويكة صعيدية
aliases: [ويكا, بامية مفروكة صعيدي, Saidi Weka]
about: بامية خضراء تُسلق في المرق وتُهرس بالمفراك الخشبي، بلا طماطم.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
picture: stew green
steps:
- do: نقطع أقماع البامية ونقطّعها حلقات رفيعة.
  add: [okra 500 g]
  skill: [chop]
- do: نغلي المرق، ونطبخ فيه البامية مع الفلفل الحار والملح 20 دقيقة دون غطاء.
  add: [meat-stock 3 cup or chicken-stock, green-chili 1, salt 1 tsp]
  timer: 20
  skill: [simmer]
  cue: تلين تمامًا وتتورد بذورها.
- do: نرفعها عن النار ونهرسها بالمفراك أو بالمضرب حتى تصير كثيفة خشنة.
  skill: [mash]
- do: نحمّر الثوم والكزبرة في السمن دقيقتين ونقلّبهما فيها.
  add: [garlic 6 (مهروس), coriander 2 tsp, ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
