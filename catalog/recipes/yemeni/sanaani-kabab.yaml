title: كباب صنعاني
aliases: [كباب يمني, كباب باب اليمن, Sanaani Kabab]
about: أصابع لحم صغيرة تُشوى على الجمر في سوق صنعاء القديمة وتُؤكل مع الكدم والسحاوق.
course: main
serves: 4
minutes: {prep: 25, cook: 10, wait: 30}
equipment: [شواية فحم]
picture: skewers brown finger
steps:
- do: نعجن اللحم بالبصل والثوم والكزبرة الخضراء والبهارات والملح، ونبرّده 30 دقيقة.
  add: [minced-beef 700 g (بدهنه), onion 1 (مبشور ومعصور), garlic 3, cilantro 0.25, cumin 2 tsp, black-pepper 1 tsp, salt 1.5 tsp]
  wait: 30
- do: نشكله أصابع قصيرة على الأعواد المنقوعة في الماء بيد مبللة.
  add: [skewer 12]
  skill: [skewer]
- do: نشويه على جمر متوسط 10 دقائق مع التقليب.
  timer: 10
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي.
- do: نقدمه مع الكدم والسحاوق.
  add: [kudam 4 optional, sahawiq 1 cup optional]
