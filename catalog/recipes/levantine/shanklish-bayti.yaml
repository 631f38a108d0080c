title: شنكليش بيتي
aliases: [سوركة, Homemade Shanklish]
about: قريشة اللبن تُكوَّر وتُغلَّف بالزعتر، وهذه صيغتها الطازجة غير المعتقة.
course: breakfast
serves: 10
minutes: {prep: 30, cook: 25, wait: 4320}
picture: pickles brown ball
steps:
- do: نخفق الزبادي بالماء، ونسخّنه دون تحريك على نار هادئة 25 دقيقة.
  add: [yogurt 2 kg (حامض), water 2 cup]
  timer: 25
  skill: [curdle]
  cue: تطفو الخثارة فوق سائل أصفر.
- do: نصفيه في الشاش تحت ثقل في الثلاجة 24 ساعة.
  add: [cheesecloth 1]
  wait: 1440
  skill: [drain]
- do: ندعكه بالملح والفلفل الحلبي ونكوّره، ونجففه مكشوفًا في الثلاجة 48 ساعة.
  add: [salt 1 tbsp, aleppo-pepper 2 tsp]
  wait: 2880
  skill: [shape-balls]
- do: ندحرج الكرات في الزعتر المجفف ونحفظها في الثلاجة، وتؤكل خلال أسبوع.
  add: [dried-thyme 5 tbsp]
