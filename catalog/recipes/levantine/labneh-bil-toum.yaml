title: لبنة متومة
aliases: [لبنة بالثوم والنعناع, Garlic Labneh]
about: صيغة المازة من اللبنة، يدخلها الثوم المدقوق والنعناع الأخضر.
course: side
serves: 4
minutes: {prep: 8}
picture: dip white
steps:
- do: ندق الثوم مع الملح حتى ينعم.
  add: [garlic 2, salt 0.25 tsp]
  skill: [pound]
- do: نخلطه باللبنة والنعناع المفروم.
  add: [labneh 400 g or vegan-cream-cheese, mint 0.25]
  skill: [chop]
- do: نفردها في صحن ونسكب زيت الزيتون في وسطها.
  add: [olive-oil 3 tbsp]
