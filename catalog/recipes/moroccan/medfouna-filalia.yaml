title: المدفونة الفيلالية
aliases: [مدفونة الريصاني, خبزة تافيلالت, Medfouna Berber Pizza]
about: رغيف واحات تافيلالت المحشو باللحم والبصل، كان يُدفن تحت الرمل الساخن.
course: main
serves: 5
minutes: {prep: 40, cook: 35, wait: 60}
equipment: [فرن]
picture: pie brown
steps:
- do: نعجن الدقيق والخميرة والملح والماء الدافئ عجينًا أملس، ونخمّره ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, salt 1.25 tsp, water 310 ml]
  wait: 60
  skill: [knead, proof]
- do: نخلط اللحم واللية والبصل والبقدونس والبهارات والملح واللوز.
  group: للحشوة
  add: [beef-tenderloin 400 g (مفروم بالسكين), tail-fat 50 g (مفرومة), onion 2 (مفروم ومعصور), parsley 1 (مفروم), cumin 2 tsp, paprika 2 tsp, ras-el-hanout 1 tsp, salt 1 tsp, almond 40 g optional (مجروش)]
- do: نفرد العجين قرصين واسعين، ونوزع الحشوة على أحدهما ونغطيه بالآخر، ونبرم الحافة ونثقب الوسط.
  skill: [roll-dough, seal-pastry]
- do: نخبزها في فرن مسخَّن إلى 210 درجات 35 دقيقة، ونقطعها مثلثات.
  timer: 35
  skill: [bake]
  cue: يتحمر الرغيف ويبلغ وسط الحشوة 74 درجة.
