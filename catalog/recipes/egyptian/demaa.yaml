title: دمعة
aliases: [دمعة الملوخية, صلصة مسبكة مصرية, Egyptian Demaa Sauce]
about: صلصة طماطم بالمرق والثوم، تُصب على الأرز بجانب الملوخية.
course: sauce
serves: 6
minutes: {prep: 8, cook: 25}
picture: sauce red
steps:
- do: نشوّح الثوم في السمن دقيقتين.
  add: [garlic 5 (مهروس), ghee 1 tbsp or vegetable-oil]
  timer: 2
  skill: [saute]
  cue: يصفرّ.
- do: نضيف الطماطم ومعجون الطماطم والملح والفلفل الأسود، ونسبّكها 15 دقيقة.
  add: [tomato 6 (معصورة), tomato-paste 1 tbsp, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 15
  skill: [reduce]
  cue: يظهر الدهن على الأطراف.
- do: نضيف المرق ونتركها 8 دقائق.
  add: [chicken-stock 0.75 cup]
  timer: 8
  cue: تنسكب ثخينة من الملعقة.
