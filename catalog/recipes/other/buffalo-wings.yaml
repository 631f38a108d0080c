title: أجنحة بافلو
aliases: [بافلو وينجز, أجنحة دجاج حارة, Buffalo Wings]
about: أجنحة بصلصة الفلفل والزبدة، تحمل اسم مدينة بافلو الأمريكية.
course: main
serves: 4
minutes: {prep: 10, cook: 48}
equipment: [فرن, صينية بشبك]
picture: grill orange
steps:
- do: نجفف الأجنحة جيدًا ونقلّبها بالنشا والثوم والملح.
  add: [chicken-wing 1.2 kg, cornstarch 2 tbsp, garlic-powder 1 tsp, salt 1 tsp]
- do: نشويها على الشبك في فرن مسخّن على 220 درجة 45 دقيقة، ونقلبها في منتصف المدة.
  timer: 45
  skill: [roast]
  cue: يقرمش جلدها وتبلغ 74 درجة.
- do: نسخّن الزبدة والصلصة الحارة والعسل 3 دقائق، ونقلّب فيها الأجنحة.
  add: [butter 55 g or vegan-butter, hot-sauce 100 ml, honey 1 tbsp]
  timer: 3
  cue: تتجانس الصلصة.
