title: إدامامي بالملح
aliases: [ادمامي, فول الصويا الأخضر, Salted Edamame]
about: قرون صويا تُقطف خضراء، تؤكل حباتها ويُترك قشرها.
course: side
serves: 4
minutes: {prep: 3, cook: 5}
picture: beans green
steps:
- do: نفرك قرون الإدامامي بنصف الملح.
  add: [edamame 400 g, salt 2 tsp]
- do: نسلقها في ماء يغلي 5 دقائق.
  timer: 5
  skill: [boil]
  cue: تنزلق الحبة طرية من قرنها.
- do: نصفيها دون شطف ونرشها بباقي الملح.
