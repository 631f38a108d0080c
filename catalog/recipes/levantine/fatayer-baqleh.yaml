title: فطاير البقلة
aliases: [فطائر فرفحينة, Purslane Fatayer]
about: فطاير الصيف في لبنان، تُحشى بأوراق البقلة النيئة مع الطماطم.
course: side
serves: 8
minutes: {prep: 60, cook: 20, wait: 60}
equipment: [فرن, شوبك]
picture: turnovers golden triangle
steps:
- do: نعجن الدقيق والخميرة والملح بالماء وزيت الزيتون، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 450 g, yeast 1.5 tsp, salt 1 tsp, water 250 ml, olive-oil 4 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نخلط أوراق الرجلة بالبصل والطماطم والسماق وزيت الزيتون والملح، ونضعها في مصفاة.
  group: للحشوة
  add: [purslane 400 g, onion 2 (مفروم), tomato 2 (مفرومة بلا بذور), sumac 2 tbsp, olive-oil 3 tbsp, salt 1 tsp]
  skill: [chop, drain]
- do: نرقّ العجينة دوائر ونحشوها، ونغلقها مثلثات محكمة.
  skill: [roll-dough, seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 220 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تتحمر أطرافها وأسفلها.
