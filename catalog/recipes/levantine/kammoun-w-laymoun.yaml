title: كمون وليمون
aliases: [مغلي الكمون, Cumin and Lemon Drink]
about: شراب مالح حامض تقدّمه مقاهي دمشق في البرد.
course: drink
serves: 2
minutes: {prep: 4, cook: 6}
picture: hot-drink yellow
steps:
- do: نغلي الماء مع الكمون على نار هادئة 6 دقائق.
  add: [water 2.25 cup, cumin 2 tsp]
  timer: 6
  skill: [simmer]
  cue: تفوح رائحته.
- do: نصفيه في كأسين ونضيف الملح.
  add: [salt pinch]
- do: نعصر فيه نصف الليمونة، ونضيف باقيها شرائح.
  add: [lemon 1]
