title: سلطة يمنية
aliases: [سلطة بالبسباس, Yemeni Salad]
about: خضار مفرومة دقيقًا بالكزبرة والليم دون زيت، تجاور الأرز والشفوت.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نفرم الطماطم والخيار والبصل والفلفل الحار فرمًا دقيقًا، ونبشر الجزر.
  add: [tomato 3, cucumber 2, red-onion 1, green-chili 1, carrot 1]
  skill: [chop, grate]
- do: نضيف الكزبرة الخضراء وعصير الليمون والكمون والملح، ونقلب قبل التقديم.
  add: [cilantro 0.5, lime-juice 3 tbsp, cumin 0.25 tsp, salt 0.75 tsp]
  skill: [dress]
