title: سلاطة تونسية
aliases: [سلطة تونسية, صحن تونسي, Tunisian Salad]
about: خضار مفرومة دقيقًا مع التفاح الأخضر والنعناع اليابس.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نقطّع الطماطم والخيار والفلفل والبصل والتفاح مكعبات صغيرة جدًا.
  add: [tomato 3, cucumber 2, green-bell-pepper 1, onion 0.5, green-apple 0.5]
  skill: [chop]
- do: نتبّلها بزيت الزيتون وعصير الليمون والنعناع والملح.
  add: [olive-oil 3 tbsp, lemon-juice 2 tbsp, dried-mint 2 tsp, salt 0.5 tsp]
  skill: [dress]
- do: نزيّنها بالتونة والبيض والزيتون.
  add: [canned-tuna 120 g optional, boiled-egg 2 optional, black-olive 8]
