title: قهوة تركية
aliases: [قهوة تركي بوش, قهوة بالرغوة, Turkish Coffee]
about: بن ناعم جدًا يُسخّن ببطء ولا يُترك يغلي، فيحتفظ برغوته.
course: drink
labels: [classic]
serves: 2
minutes: {prep: 2, cook: 4}
equipment: [ركوة]
picture: hot-drink dark
steps:
- do: نحرّك البن والسكر في الماء البارد في الركوة.
  add: [coffee 4 tsp (ناعم جدًا), sugar 2 tsp optional, water 150 ml]
- do: نسخّنها على أهدأ نار 4 دقائق دون تحريك.
  timer: 4
  cue: تتجمع الرغوة وتبدأ ترتفع.
- do: نوزع الرغوة على الفناجين، ثم نصب القهوة ببطء على جدارها.
