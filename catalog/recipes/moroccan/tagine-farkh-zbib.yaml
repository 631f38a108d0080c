title: طاجين الفرخ بالبصل والزبيب
aliases: [طاجين الصنور, Conger Tagine with Raisins]
about: الفرخ ثعبان البحر، ويطبخه أهل آسفي والصويرة حلوًا بالبصل والزبيب والقرفة.
course: main
serves: 4
minutes: {prep: 20, cook: 60}
picture: tagine golden
steps:
- do: نتبّل السمك بالبهارات والملح ونحفظه في الثلاجة.
  add: [eel 900 g (شرائح منظفة من جهة الرأس), ras-el-hanout 1 tsp, ground-ginger 1 tsp, saffron pinch, salt 1.25 tsp]
- do: نطهو البصل في زيت الزيتون مغطى على نار هادئة 25 دقيقة.
  add: [onion 800 g (شرائح), olive-oil 5 tbsp]
  timer: 25
  skill: [saute]
  cue: يذوب البصل.
- do: نضيف الزبيب والقرفة والعسل والماء ونطهو 10 دقائق.
  add: [raisin 120 g, cinnamon 1 tsp, honey 1 tbsp, water 120 ml]
  timer: 10
  cue: ينتفخ الزبيب.
- do: ندفن السمك في البصل، ونطهوه بغطاء موارب 25 دقيقة.
  timer: 25
  skill: [simmer]
  cue: ينفصل السمك عن شوكه.
