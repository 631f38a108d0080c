title: متة سورية
aliases: [متة, Syrian Mate]
about: عاد بها المهاجرون من الأرجنتين، فصارت شراب السويداء والقلمون والساحل.
course: drink
serves: 2
minutes: {prep: 3, cook: 4, wait: 2}
equipment: [مصاصة متة]
picture: hot-drink green
steps:
- do: نسخّن الماء 4 دقائق.
  add: [water 3 cup]
  timer: 4
  cue: تظهر فقاعات صغيرة دون غليان.
- do: نملأ نصف كل كأس بالمتة، ونبلّها بقليل من الماء الفاتر دقيقتين.
  add: [mate 6 tbsp]
  wait: 2
  skill: [soak]
- do: نثبّت المصاصة ونضيف السكر، ونصبّ الماء الساخن ونجدده كلما فرغت الكأس.
  add: [sugar 2 tsp optional]
