title: بولو
aliases: [ليمون ونعناع, ليموناضة بالنعناع, ليمون بالنعناع, عصير ليمون بالنعناع, Polo, Mint Lemonade]
about: اسم عصير الليمون بالنعناع في مقاهي دمشق.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink green
steps:
- do: نقطف أوراق النعناع ونغسلها.
  add: [mint 1]
- do: نخلطها في الخلاط مع عصير الليمون والسكر والماء.
  add: [lemon-juice 160 ml, sugar 110 g, water 2.5 cup]
  skill: [blend]
- do: نضيف الثلج ونخلط حتى ينجرش، ونقدّمه فورًا.
  add: [ice 16]
