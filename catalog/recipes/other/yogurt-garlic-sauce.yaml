title: صوص الزبادي
aliases: [صوص الزبادي بالثوم, صلصة اللبن بالثوم, صوص الروب, صوص زبادي بالنعناع, Garlic Yogurt Sauce]
about: صوص خفيف بالثوم والنعناع للشاورما والمشاوي والمحاشي.
course: sauce
serves: 4
minutes: {prep: 5}
picture: sauce white
steps:
- do: ندق الثوم مع الملح حتى ينعم، ونخلطه بعصير الليمون لتخف حدته.
  add: [garlic 1, salt 0.5 tsp, lemon-juice 1 tbsp]
  skill: [pound]
- do: نخفقه مع الزبادي والطحينة والنعناع المجفف حتى يصير أملس.
  add: [yogurt 300 g or soy-yogurt, tahini 1 tbsp optional, dried-mint 1 tsp]
  skill: [whisk]
- do: نسكب على وجهه زيت الزيتون ونقدمه باردًا. يبقى في الثلاجة 3 أيام.
  add: [olive-oil 2 tsp]
