title: سلطة زبادي عدنية
aliases: [سلطة الزربيان, دهي, Adeni Yogurt Salad]
about: زبادي بالبصل والنعناع يخفف حرارة الزربيان.
course: salad
serves: 4
minutes: {prep: 10}
picture: dip white
steps:
- do: نخفق الزبادي بالكمون والملح.
  add: [yogurt 400 g or soy-yogurt, cumin 0.5 tsp, salt 0.5 tsp]
  skill: [whisk]
- do: نفرم البصل والخيار والطماطم والفلفل الحار والنعناع، ونقلبها فيه.
  add: [red-onion 0.5, cucumber 1, tomato 1, green-chili 1, mint 0.25]
  skill: [chop]
