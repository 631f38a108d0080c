title: شاهي ليبي بالكاكاوية
aliases: [شاهي بالرغوة, شاي ليبي, Libyan Tea with Peanuts]
about: شاي ثقيل تُصنع رغوته بصبّه من علو، ويُقدّم دوره الأخير بالفول السوداني.
course: drink
serves: 4
minutes: {prep: 10, cook: 12}
picture: hot-drink brown
steps:
- do: نغلي الشاي في الماء على نار هادئة 12 دقيقة.
  add: [green-tea 2 tbsp, water 600 ml]
  timer: 12
  skill: [infuse]
  cue: يصير داكنًا.
- do: نصفيه على السكر والنعناع، وننقل بعضه بين إناءين من علو حتى يرغي.
  add: [sugar 4 tbsp, mint 0.25]
- do: نوزع الفول السوداني والرغوة في كؤوس صغيرة ونصب الشاي.
  add: [peanut 50 g (محمص ومقشر) or almond]
