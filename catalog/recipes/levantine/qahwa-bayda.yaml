title: قهوة بيضاء لبنانية
aliases: [قهوة بيضاء, Lebanese White Coffee]
about: ماء ساخن بماء الزهر لا بن فيه، يُشرب في بيروت بعد العشاء.
course: drink
serves: 2
minutes: {prep: 2, cook: 4}
picture: hot-drink yellow
steps:
- do: نسخّن الماء في الركوة 4 دقائق.
  add: [water 1.5 cup]
  timer: 4
  skill: [boil]
  cue: يبدأ بالغليان.
- do: نطفئ النار ونضيف ماء الزهر.
  add: [orange-blossom-water 1 tbsp]
- do: نصبّه في فناجين ونحلّيه بالعسل.
  add: [honey 2 tsp optional]
