title: خبز أوزبكي
aliases: [أوبي نان, ليبيوشكا, Obi Non]
about: رغيف بحافة عالية ووسط مختوم بالثقوب، لا يوضع على المائدة مقلوبًا.
course: bread
serves: 6
minutes: {prep: 30, cook: 16, wait: 110}
equipment: [فرن]
picture: loaf golden disc
steps:
- do: نعجن الدقيق والخميرة والملح والماء الدافئ، ونخمّر العجين 90 دقيقة.
  add: [flour 500 g, yeast 1.5 tsp, salt 1.5 tsp, water 310 ml]
  wait: 90
  skill: [knead, proof]
- do: نقسمه كرتين ونغطيهما 20 دقيقة، ونحمّي الفرن على 240 درجة وفيه صينية مقلوبة.
  wait: 20
- do: نبسط كل كرة ونكبس وسطها رقيقًا ونثقبه بكثافة بالشوكة، وندهنها بالحليب ونرش حبة البركة.
  add: [milk 2 tbsp or water, nigella 1 tsp]
  skill: [shape-dough]
- do: نخبزهما على الصينية الحامية على 240 درجة 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: تنتفخ الحافة وتتحمر.
