title: شاي
aliases: [شاي أحمر, شاي سادة, شاي عادي, شاهي, شاي أسود, Black Tea]
about: إبريق الشاي الأحمر لكل يوم، يُنقع ولا يُغلى فيبقى صافيًا بلا مرارة.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 2, cook: 6, wait: 4}
equipment: [إبريق شاي معدني]
picture: hot-drink red
steps:
- do: نسخّن الماء في إبريق معدني على نار عالية نحو 6 دقائق.
  add: [water 3 cup]
  timer: 6
  skill: [boil]
  cue: يغلي بفقاعات كبيرة.
- do: نطفئ النار ونضيف الشاي، ونغطي الإبريق 4 دقائق.
  add: [tea 3 tsp (ورق أو ما يعادله من الأكياس)]
  wait: 4
  skill: [infuse]
  cue: يصير أحمر صافيًا ويرسب الورق.
- do: نصبه في الأكواب عبر مصفاة ونحلّيه بالسكر.
  add: [sugar 4 tsp optional]
