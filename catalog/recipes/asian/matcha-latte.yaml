title: ماتشا لاتيه
aliases: [ماتشا بالحليب, Matcha Latte]
about: تُخفق الماتشا بماء دون الغليان، لأن المغلي يزيد مرارتها.
course: drink
serves: 2
minutes: {prep: 5, cook: 3}
picture: hot-drink green
steps:
- do: ننخل الماتشا ونخفقها بماء حرارته 80 درجة حتى ترغو.
  add: [matcha 2 tsp, water 80 ml]
  skill: [whisk]
- do: نسخّن الحليب مع السكر 3 دقائق ونخفقه.
  add: [milk 400 ml or rice-milk, sugar 2 tsp]
  timer: 3
  cue: يتصاعد بخاره دون غليان.
- do: نوزع الماتشا في الأكواب ونصب الحليب فوقها.
