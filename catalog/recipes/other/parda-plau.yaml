title: پردة پلاو
aliases: [بردة بلاو, برده بلاو عراقي, Parda Plau]
about: أرز بالدجاج والمكسرات مخبوز داخل غلاف من العجين، ومعنى اسمه أرز الستارة.
course: main
labels: [guests]
serves: 6
minutes: {prep: 60, cook: 100, wait: 30}
equipment: [فرن, قالب عميق, شوبك]
picture: pie golden disc
steps:
- do: نسلق الدجاج مع الهيل والملح في ماء يغمره 40 دقيقة، ثم نفتته.
  add: [chicken-thigh 800 g, cardamom 4, salt 1 tsp]
  timer: 40
  cue: ينفصل عن العظم.
- do: نعجن الدقيق والبيض والزبادي والزيت والملح، ونغطي العجينة 30 دقيقة.
  add: [flour 300 g, egg 1, yogurt 100 g, vegetable-oil 4 tbsp, salt 0.5 tsp]
  wait: 30
  skill: [knead]
- do: نقلّب الأرز المغسول والبازلاء والبهارات والملح في السمن، ونغمرها بمرق السلق بقدر سنتيمتر ونغطيها على نار هادئة 15 دقيقة.
  add: [basmati-rice 2 cup, green-pea 150 g, biryani-spice 1 tbsp, salt 1 tsp, ghee 2 tbsp or vegetable-oil]
  timer: 15
  cue: يجف المرق وتكاد الحبة تنضج.
- do: ندهن القالب بالزبدة ونلصق به اللوز، ونفرد العجينة رقيقة ونبطّنه بها وأطرافها متدلية.
  add: [butter 30 g or vegan-butter, almond 60 g optional]
  skill: [roll-dough]
- do: نملؤه بالأرز والدجاج والزبيب، ونطوي الأطراف ونلحمها.
  add: [raisin 60 g]
  skill: [stuff, seal-pastry]
- do: نخبزه في فرن مسخّن على 190 درجة 40 دقيقة ثم نقلبه في طبق.
  timer: 40
  cue: يصير الغلاف ذهبيًا مقرمشًا.
