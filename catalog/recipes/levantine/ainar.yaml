title: إينر
aliases: [أينار, مغلي القرفة بالجوز, Ainar]
about: شراب قرفة وتوابل يُقدَّم في لبنان وفلسطين لزوار الأم بعد الولادة.
course: drink
serves: 6
minutes: {prep: 5, cook: 25}
picture: hot-drink brown
steps:
- do: نغلي الماء مع القرفة واليانسون والكراوية والزنجبيل على نار هادئة 25 دقيقة.
  add: [water 1.5 l, cinnamon-stick 4, anise 1 tbsp, caraway 2 tsp, ginger 15 g]
  timer: 25
  skill: [simmer]
  cue: يصير بنيًا محمرًا.
- do: نصفيه ونذيب فيه السكر.
  add: [sugar 6 tbsp]
- do: نصبّه ساخنًا وننثر الجوز والصنوبر.
  add: [walnut 50 g optional (مجروش), pine-nut 20 g optional]
