title: غوفيتش باللحم
aliases: [كوفج, طاجن تركي بالخضار, Etli Guvec]
about: لحم وخضار صيف تُرصّ في قدر فخار وتنضج في مائها.
course: main
serves: 5
minutes: {prep: 25, cook: 135}
equipment: [فرن, قدر فخار]
picture: stew red
steps:
- do: نخلط اللحم بالزيت ومعجون الفلفل والزعتر ونفرشه في قاع الفخار.
  add: [lamb 700 g (مكعبات), olive-oil 4 tbsp, pepper-paste 1.5 tbsp, dried-thyme 1 tsp]
- do: نرصّ فوقه البصل والثوم والفلفل والباذنجان والبطاطس ثم الطماطم، ونضيف الملح والماء.
  add: [onion 2 (مفروم), garlic 10, green-bell-pepper 2 (مربعات), eggplant 2 (مكعبات كبيرة), potato 1 (مكعبات), tomato 4 (مكعبات), salt 2 tsp, water 0.5 cup]
  skill: [layer]
- do: نغطيه وندخله فرنًا باردًا، ثم نخبزه على 190 درجة 120 دقيقة.
  timer: 120
  skill: [bake]
  cue: يلين اللحم تمامًا.
- do: نكشفه 15 دقيقة.
  timer: 15
  cue: يتحمر الوجه.
