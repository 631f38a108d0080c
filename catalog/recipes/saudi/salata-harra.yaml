title: سلطة حارة سعودية
aliases: [سلطة حارة, سلطة الكبسة, Saudi Hot Salad]
about: صحن الطماطم والفلفل الحار الذي يوضع بجانب كل كبسة.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 10}
picture: salad red
steps:
- do: نبشر الطماطم، ونفرم البصل والفلفل الحار والكزبرة الخضراء ناعمًا.
  add: [tomato 4, onion 0.5, green-chili 3, cilantro 0.25]
  skill: [grate, chop]
- do: نخلطها بعصير الليمون والكمون والملح.
  add: [lemon-juice 2 tbsp, cumin 0.5 tsp, salt 0.75 tsp]
  skill: [dress]
