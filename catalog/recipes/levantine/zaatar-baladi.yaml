title: خلطة الزعتر البلدي
aliases: [زعتر بلدي, زيت وزعتر, دقة الزعتر, Homemade Zaatar]
about: زعتر المونة، ورق مجفف وسماق وسمسم، يُغمس فيه الخبز بعد الزيت.
course: sauce
serves: 20
minutes: {prep: 10, cook: 5, wait: 15}
equipment: [هاون]
picture: dip green
steps:
- do: نحمّص السمسم على نار هادئة 5 دقائق.
  add: [sesame 70 g or sunflower-seed]
  timer: 5
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نتركه يبرد 15 دقيقة.
  wait: 15
- do: ندق الزعتر المجفف وننخله من العيدان، ونفركه بزيت الزيتون.
  add: [dried-thyme 80 g, olive-oil 1 tbsp]
  skill: [pound]
- do: نخلطه بالسماق والملح والسمسم، ونحفظه في وعاء محكم.
  add: [sumac 40 g, salt 2 tsp]
