title: خلطة رأس الحانوت المغربية
aliases: [راس الحانوت, Moroccan Ras el Hanout]
about: معناها أجود ما في دكان العطار، وتُدَّخر للمروزية والرفيسة.
course: sauce
serves: 20
minutes: {prep: 10, cook: 3}
equipment: [مطحنة توابل]
picture: sauce brown
steps:
- do: نحمّص البهارات الصحيحة في مقلاة جافة على نار هادئة 3 دقائق.
  add: [coriander-seed 1 tbsp, black-peppercorn 2 tsp, cardamom 10, clove 8, anise 1 tsp, cubeb 1 tsp, long-pepper 0.5 tsp, grains-of-paradise 0.5 tsp]
  timer: 3
  skill: [toast]
  cue: تفوح رائحتها.
- do: ندعها تبرد، ثم نطحنها مع الورد المجفف وننخلها.
  add: [dried-rose 1 tbsp]
  skill: [blend]
- do: نخلطها بالبهارات المطحونة، ونحفظها في برطمان محكم.
  add: [ground-ginger 1 tbsp, cinnamon 1 tbsp, turmeric 2 tsp, nutmeg 1 tsp, mace 0.5 tsp, ground-galangal 1 tsp]
