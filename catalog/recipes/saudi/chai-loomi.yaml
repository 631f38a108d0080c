title: شاي لومي
aliases: [چاي لومي, شاي الليمون الأسود, Loomi Tea]
about: شراب حامض من الليمون المجفف، يُقدَّم بعد الغداء في دواوين الكويت.
course: drink
serves: 4
minutes: {prep: 5, cook: 10}
picture: hot-drink brown
steps:
- do: نكسر اللومي وننزع بذوره.
  add: [dried-lime 4]
- do: نغليه في الماء على نار هادئة 10 دقائق.
  add: [water 1 l]
  timer: 10
  skill: [infuse]
  cue: يصير لونه كهرمانيًا.
- do: نصفيه ونحليه بالسكر.
  add: [sugar 3 tbsp]
