title: سلاطة مشوية تونسية
aliases: [سلطة مشوية, سلاطة مشوية, Slata Mechouia]
about: فلفل وطماطم يُشويان ويُدقان بالكروية، وتُفتتح بها الموائد التونسية.
course: salad
serves: 4
minutes: {prep: 20, cook: 25, wait: 10}
equipment: [فرن]
picture: dip green
steps:
- do: نشوي الفلفل والطماطم والبصل والثوم بقشورها تحت شواية الفرن 25 دقيقة مع التقليب، ونرفع الثوم حين يلين.
  add: [green-bell-pepper 500 g, green-chili 2, tomato 3, onion 1, garlic 4]
  timer: 25
  skill: [roast]
  cue: تسودّ القشور ويلين اللب.
- do: نغطيها 10 دقائق ثم نقشرها وننزع البذور.
  wait: 10
- do: نفرمها بالسكين ونتبّلها بالكراوية والملح وزيت الزيتون.
  add: [caraway 1 tsp (مطحونة), salt 0.75 tsp, olive-oil 4 tbsp]
- do: نزيّنها بالزيتون والتونة والبيض.
  add: [black-olive 8, canned-tuna 80 g optional, boiled-egg 2 optional]
