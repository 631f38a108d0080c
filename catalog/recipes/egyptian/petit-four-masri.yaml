title: بيتي فور مصري
aliases: [بتي فور العيد, Egyptian Petit Four]
about: قطعتان هشتان تلتصقان بالمربى، ثالث الكحك والغريبة في علبة العيد.
course: sweet
labels: [classic, eid]
serves: 12
minutes: {prep: 45, cook: 14, wait: 30}
equipment: [فرن, خفاقة, كيس حلواني]
picture: biscuits cream spiral
steps:
- do: نخفق الزبدة اللينة والسكر البودرة حتى تبيضّ، ثم نضيف البيض والفانيليا.
  add: [butter 250 g or vegan-butter, powdered-sugar 125 g, egg 1, vanilla 1 tsp]
  skill: [cream-butter]
- do: نقلّب فيها الدقيق برفق، ونخلط نصف العجين بالكاكاو.
  add: [flour 360 g, cocoa 1.5 tbsp]
- do: نشكّله بالكيس وردات صغيرة، ونخبزه في فرن مسخّن مسبقًا على 175 درجة 14 دقيقة.
  timer: 14
  skill: [shape-dough, bake]
  cue: يصفرّ أسفله فقط.
- do: نبرّده 30 دقيقة، ثم نلصق كل قطعتين بالمربى ونغمس الطرف في جوز الهند.
  add: [apricot-jam 150 g, desiccated-coconut 4 tbsp]
  wait: 30
