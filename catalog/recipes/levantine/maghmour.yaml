title: مغمور
aliases: [مسقعة لبنانية, مسقعة بالحمص, Maghmour]
about: مسقعة لبنان النباتية، باذنجان وحمص وطماطم تؤكل باردة.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
equipment: [فرن]
picture: stew red
steps:
- do: نقلّب مكعبات الباذنجان بزيت الزيتون، ونشويها في فرن مسخَّن إلى 220 درجة 25 دقيقة.
  add: [eggplant 900 g, olive-oil 4 tbsp]
  timer: 25
  skill: [roast]
  cue: تتحمر حوافها.
- do: نذبّل البصل والثوم في زيت الزيتون 8 دقائق.
  add: [onion 2 (أجنحة), garlic 8 (شرائح), olive-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والحمص والباذنجان والنعناع المجفف والملح والماء، ونطهو على نار هادئة 25 دقيقة.
  add: [tomato 5 (مفرومة), cooked-chickpea 300 g, dried-mint 2 tsp, salt 1.5 tsp, water 0.5 cup]
  timer: 25
  skill: [stew]
  cue: تثخن الصلصة.
