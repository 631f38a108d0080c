title: بابلوه
aliases: [ببلوه, مرق بابلوه, Paplou]
about: حساء سمك خفيف حامض بالكركم، من مطبخ مطرح ومسقط.
course: soup
serves: 4
minutes: {prep: 15, cook: 28}
picture: soup yellow
steps:
- do: نغلي الماء مع البصل والثوم والطماطم والفلفل الحار والبهارات والملح 18 دقيقة.
  add: [water 1.25 l, onion 2 (شرائح), garlic 5, tomato 2 (مفرومة), green-chili 2, turmeric 1.5 tsp, cumin 1 tsp, salt 2 tsp]
  timer: 18
  skill: [boil]
  cue: يذوب البصل.
- do: نضيف التونة ونطهو على نار هادئة 10 دقائق.
  add: [fresh-tuna 600 g (مكعبات)]
  timer: 10
  skill: [simmer]
  cue: تنضج القطع حتى وسطها.
- do: نضيف عصير الليمون والكزبرة الخضراء.
  add: [lime-juice 4 tbsp, cilantro 0.5]
