title: حلاوة الجبن
aliases: [حلاوة الجبن الحموية, Halawet el Jibn]
about: عجينة من الجبن والسميد تُلف على القشطة، وتتنازع نسبتها حماة وحمص.
course: sweet
labels: [classic, guests]
serves: 8
minutes: {prep: 35, cook: 12, wait: 60}
equipment: [شوبك]
picture: rolls white finger
steps:
- do: إن كان الجبن مالحًا قطّعناه شرائح ونقعناه مسبقًا في ماء بارد نبدّله حتى لا نجد فيه طعم الملوحة. نغلي الماء والسكر 3 دقائق.
  add: [water 1.25 cup, sugar 130 g]
  timer: 3
  cue: يذوب السكر.
- do: نضيف السميد ونحرّك دقيقتين.
  add: [fine-semolina 160 g]
  timer: 2
  cue: يتشرب الماء.
- do: نضيف الجبن وماء الورد، ونقلّب بقوة على نار هادئة 5 دقائق.
  add: [mozzarella 400 g or akkawi (قليل الملح ومبشور), rose-water 1 tbsp]
  timer: 5
  skill: [melt]
  cue: تصير عجينة ملساء مطاطة.
- do: نرقّها وهي دافئة على نايلون مدهون ببعض القطر.
  add: [cling-film, sugar-syrup 1 cup]
  skill: [roll-dough]
- do: نضع خطوطًا من القشطة ونلفها أسطوانات، ونبرّدها ساعة.
  add: [qishta 400 g]
  wait: 60
  skill: [stuff]
- do: نقطّعها ونقدّمها بالفستق وبقية القطر.
  add: [pistachio 40 g optional (مطحون)]
