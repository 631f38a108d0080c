title: سحاوق
aliases: [زحاوق, سحاوق أحمر, بسباس, Sahawiq, Zahawig]
about: صلصة نيئة حارة أخذت اسمها من سحقها على الحجر، وترافق المندي والسمك والمقليات.
course: sauce
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: sauce red
steps:
- do: ندق الثوم والفلفل الحار مع الكمون والملح.
  add: [garlic 2, green-chili 2, cumin 0.5 tsp, salt 0.75 tsp]
  skill: [pound]
- do: نضعها في الخلاط مع الطماطم والكزبرة الخضراء، ونخلط نبضات قصيرة لتبقى خشنة.
  add: [tomato 4, cilantro 0.5]
  skill: [blend]
- do: نضيف عصير الليمون ونقدمها في يومها.
  add: [lemon-juice 1 tbsp]
