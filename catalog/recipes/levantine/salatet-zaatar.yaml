title: سلطة الزعتر الأخضر
aliases: [سلطة زعتر بري, Fresh Zaatar Salad]
about: أوراق الزعتر البري الطرية بطعمها اللاذع، تؤكل بكميات صغيرة مع المازة.
course: salad
serves: 4
minutes: {prep: 15}
picture: salad green
steps:
- do: نقطف أوراق الزعتر الطازج ونغسلها ونجففها.
  add: [fresh-thyme 120 g (عريض الورق)]
- do: نفرم البصل والطماطم ناعمًا، ونفرك البصل بالسماق والملح.
  add: [onion 1, tomato 1, sumac 2 tsp, salt 0.5 tsp]
  skill: [chop]
- do: نخلط الجميع بعصير الليمون وزيت الزيتون.
  add: [lemon-juice 3 tbsp, olive-oil 4 tbsp]
  skill: [dress]
