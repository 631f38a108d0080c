title: حلبة حصى
aliases: [مشروب الحلبة المصري, Egyptian Fenugreek Tea]
about: تُطلب في المقهى حصى أي بحبوبها، وتؤكل الحبوب بعد الشرب.
course: drink
serves: 3
minutes: {prep: 3, cook: 15}
picture: hot-drink yellow
steps:
- do: ننقّي الحلبة ونغسلها جيدًا.
  add: [fenugreek-seed 2 tbsp]
- do: نغليها في الماء على نار هادئة 15 دقيقة.
  add: [water 3.5 cup]
  timer: 15
  skill: [simmer]
  cue: تنتفخ الحبوب ويصفرّ الماء.
- do: نصبها بحبوبها ونحلّيها بالعسل الأسود.
  add: [molasses 2 tbsp or sugar]
