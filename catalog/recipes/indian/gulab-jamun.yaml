title: غلاب جامون
aliases: [جلاب جامون, قلاب جامن, لقيمات هندية, Gulab Jamun]
about: كرات حليب مقلية تُنقع في قطر الورد، أشهر حلوى في أعراس الهند وأعيادها.
course: sweet
serves: 6
minutes: {prep: 25, cook: 25, wait: 120}
picture: fried-sweet brown ball
steps:
- do: نغلي السكر والماء والهيل 6 دقائق، ثم نضيف ماء الورد ونبقي القطر دافئًا.
  group: للقطر
  add: [sugar 350 g, water 380 ml, cardamom 4, rose-water 2 tsp]
  timer: 6
  skill: [syrup]
  cue: يصير لزجًا خفيفًا.
- do: نخلط الحليب البودرة والدقيق والبيكنج باودر والسمن، ونجمعها بالحليب دون عجن.
  group: للكرات
  add: [milk-powder 130 g (كامل الدسم), flour 35 g, baking-powder 0.5 tsp, ghee 1.5 tbsp, milk 75 ml]
- do: نشكّل كرات صغيرة ملساء بلا شقوق، فهي تتضاعف لاحقًا.
  skill: [shape-balls]
- do: نقليها في زيت غزير على 145 درجة 8 دقائق لكل دفعة مع تدويرها باستمرار.
  add: [vegetable-oil (للقلي)]
  timer: 8
  skill: [deep-fry]
  cue: تصير بنية متساوية اللون.
- do: ننقعها في القطر الدافئ ساعتين.
  wait: 120
