title: اللوبيا الخضراء المشرملة
aliases: [فاصوليا خضراء مغربية, Moroccan Green Bean Salad]
about: فاصوليا خضراء تُسلق ثم تُقلَّب في طماطم بالثوم والكمون.
course: salad
serves: 4
minutes: {prep: 15, cook: 22}
picture: vegetables green
steps:
- do: نسلق الفاصوليا الخضراء في ماء مغلي 10 دقائق ثم نصفيها.
  add: [green-bean 500 g (مقطعة), water]
  timer: 10
  skill: [boil]
  cue: تلين قليلًا.
- do: نقلّبها مع الطماطم وزيت الزيتون والثوم والبهارات والملح 12 دقيقة.
  add: [tomato 2 (مبشورة), olive-oil 3 tbsp, garlic 3, paprika 1 tsp, cumin 1 tsp, salt 0.75 tsp]
  timer: 12
  skill: [saute]
  cue: تلتصق بها الصلصة.
- do: نضيف البقدونس والخل.
  add: [parsley 0.25 (مفروم), vinegar 2 tsp]
