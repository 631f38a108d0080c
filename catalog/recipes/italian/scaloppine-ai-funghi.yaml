title: سكالوبيني بالفطر
aliases: [بيكاتا بالمشروم, اسكالوب بالفطر, Scaloppine ai Funghi]
about: شرائح عجل رقيقة يثخّن دقيقها صلصة الفطر بلا كريمة.
course: main
serves: 4
minutes: {prep: 15, cook: 22}
picture: cutlet brown
steps:
- do: نملّح اللحم ونمرره في الدقيق، ونقليه في زيت الزيتون على نار عالية دقيقتين لكل وجه ونرفعه.
  add: [veal 550 g (شرائح رقيقة), salt 1 tsp, flour 35 g or rice-flour, olive-oil 3 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يتحمر قليلًا.
- do: نحمّر الفطر والثوم والزعتر الطازج في الزبدة 8 دقائق.
  add: [mushroom 400 g (شرائح), garlic 1 (مفروم), fresh-thyme 2, butter 30 g or olive-oil]
  timer: 8
  skill: [brown]
  cue: يجف ماء الفطر.
- do: نصب المرق ونعيد اللحم، ونطهو على نار هادئة 4 دقائق.
  add: [meat-stock 220 ml]
  timer: 4
  skill: [simmer]
  cue: تغلف الصلصة الشرائح.
