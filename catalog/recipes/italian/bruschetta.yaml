title: بروشيتا بالطماطم
aliases: [بروسكيتا, Bruschetta]
about: خبز محمص يُفرك بالثوم، كان الفلاحون يتذوقون به زيت الموسم.
course: side
serves: 4
minutes: {prep: 10, cook: 5}
equipment: [فرن]
picture: topped-bread red
steps:
- do: نخلط الطماطم بالريحان وزيت الزيتون والملح.
  add: [tomato 4 (مكعبات بلا بذور), basil 10 g, olive-oil 3 tbsp, salt 0.5 tsp]
  skill: [chop, dress]
- do: نحمّص الخبز تحت الشواية دقيقتين لكل وجه.
  add: [country-bread 8 or gluten-free-bread]
  timer: 2
  skill: [toast]
  cue: تتحمر أطرافه.
- do: نفركه ساخنًا بالثوم، ونضع عليه الطماطم عند التقديم.
  add: [garlic 1]
