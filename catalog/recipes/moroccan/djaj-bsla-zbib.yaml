title: طاجين الدجاج بالبصل والزبيب
aliases: [دجاج بالبصلة والزبيب, Chicken Tagine with Onions and Raisins]
about: طاجين بيتي يذوب بصله الكثير في مرق الدجاج ويحلو بالزبيب والقرفة.
course: main
serves: 4
minutes: {prep: 20, cook: 80}
picture: tagine golden
steps:
- do: نقلّب الدجاج مع زيت الزيتون والثوم والبهارات والملح على نار متوسطة 10 دقائق.
  add: [chicken-thigh 1.1 kg, olive-oil 4 tbsp, garlic 2, ground-ginger 1.5 tsp, turmeric 1 tsp, ras-el-hanout 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يذهّب الجلد.
- do: نغطيه بالبصل ونضيف الماء، ونطهوه مغطى على نار هادئة 45 دقيقة.
  add: [onion 800 g (شرائح), water 100 ml]
  timer: 45
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الزبيب والقرفة والسكر، ونطهو دون غطاء 25 دقيقة.
  add: [raisin 120 g, cinnamon 1 tsp, sugar 1 tbsp]
  timer: 25
  skill: [reduce]
  cue: يجف ماء البصل ويلمع.
