title: كاساديا الدجاج
aliases: [كساديا, تورتيلا بالدجاج والجبن, Chicken Quesadilla]
about: تورتيلا مكسيكية تُطوى على الجبن وتُحمّص حتى يذوب.
course: main
labels: [kids]
serves: 4
minutes: {prep: 15, cook: 25}
picture: turnovers golden triangle
steps:
- do: نقلّب الدجاج والبصل والفلفل في الزيت مع الكمون والبابريكا والملح 10 دقائق.
  add: [chicken-breast 400 g (مكعبات صغيرة), onion 1 (شرائح), bell-pepper 1 (شرائح), vegetable-oil 2 tbsp, cumin 1 tsp, paprika 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [saute]
  cue: يجف ولا أثر للون الوردي.
- do: نضع الجبن والدجاج والذرة على نصف كل تورتيلا ونطويها.
  add: [tortilla 4 or corn-tortilla 8, cheddar 200 g or vegan-cheese, corn 80 g]
- do: نحمّصها في مقلاة جافة على نار متوسطة 3 دقائق لكل وجه ونقطعها مثلثات.
  timer: 3
  cue: تقرمش ويذوب الجبن.
