title: حميس جزائري
aliases: [حميص, إفلفل, Hmiss]
about: فلفل مشوي يُدق في مهراس خشبي مع الطماطم وزيت الزيتون.
course: salad
serves: 4
minutes: {prep: 15, cook: 35, wait: 10}
equipment: [فرن]
picture: dip red
steps:
- do: نشوي الفلفل تحت شواية الفرن 22 دقيقة مع التقليب.
  add: [bell-pepper 5, green-chili 2]
  timer: 22
  skill: [roast]
  cue: يسودّ قشره.
- do: نغطيه 10 دقائق، ثم نقشّره وندقه خشنًا.
  wait: 10
- do: نطبخ الثوم والطماطم في الزيت مع الملح والفلفل المدقوق 12 دقيقة.
  add: [garlic 3, tomato 3 (مقشرة ومفرومة), olive-oil 4 tbsp, salt 0.75 tsp]
  timer: 12
  cue: يجف ماء الطماطم.
