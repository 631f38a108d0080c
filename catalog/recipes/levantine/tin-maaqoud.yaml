title: تين معقود
aliases: [مربى التين المجفف باليانسون, Tin Maaqoud]
about: من مونة الجبل اللبناني، تين مجفف يُعقد مع اليانسون والسمسم والجوز.
course: sweet
serves: 16
minutes: {prep: 15, cook: 40}
equipment: [مرطبان معقم]
picture: fruit brown
steps:
- do: نقص أعناق التين ونقطّعه.
  add: [dried-fig 600 g]
  skill: [chop]
- do: نغلي السكر والماء وعصير الليمون 5 دقائق.
  add: [sugar 250 g, water 2 cup, lemon-juice 2 tbsp]
  timer: 5
  skill: [syrup]
  cue: يذوب السكر.
- do: نضيف التين ونطهوه على نار هادئة 30 دقيقة.
  timer: 30
  skill: [simmer]
  cue: يطرى ويتشرب معظم السائل.
- do: نضيف اليانسون والسمسم والجوز والمستكة مدقوقة، ونعبئه ونحفظه في الثلاجة.
  add: [anise 1 tbsp, sesame 50 g optional (محمص), walnut 100 g optional, mastic pinch]
