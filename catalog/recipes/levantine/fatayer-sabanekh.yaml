title: فطاير سبانخ
aliases: [فطائر السبانخ بالسماق, أقراص سبانخ, Spinach Fatayer]
about: مثلثات حامضة بالسماق، وسر إحكامها عصر السبانخ جيدًا.
course: side
labels: [classic, ramadan]
serves: 8
minutes: {prep: 60, cook: 20, wait: 60}
equipment: [فرن, شوبك]
picture: turnovers golden triangle
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء وزيت الزيتون، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 1.5 tsp, sugar 1 tsp, salt 1.25 tsp, water 270 ml, olive-oil 5 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نفرم السبانخ والبصل ونفركهما بالملح، ثم نعصرهما بقوة.
  group: للحشوة
  add: [spinach 750 g, onion 2, salt 1.25 tsp]
  skill: [chop]
- do: نخلطهما بالسماق وعصير الليمون ودبس الرمان وزيت الزيتون.
  add: [sumac 2 tbsp, lemon-juice 2 tbsp, pomegranate-molasses 1 tbsp, olive-oil 3 tbsp]
- do: نرقّ العجينة دوائر ونحشوها، ونجمع ثلاثة أطراف ونقرصها وهي جافة.
  skill: [roll-dough, seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 220 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تتحمر من الأسفل والأعلى.
