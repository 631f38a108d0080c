title: قرص فلاحي
aliases: [قرص طرية, قرص باللبن, Egyptian Oras]
about: أقراص طرية بالسمن والشمر، تُخبز في الريف للمواسم وتُوزَّع صدقة.
course: bread
serves: 10
minutes: {prep: 30, cook: 18, wait: 90}
equipment: [فرن]
picture: buns golden disc
steps:
- do: نبسّ الدقيق والشمر واليانسون والملح بالسمن الدافئ.
  add: [flour 500 g, fennel-seed 1 tsp, anise 1 tsp, salt 0.75 tsp, ghee 120 g or vegetable-oil]
  skill: [rub-in]
- do: نعجنه بالخميرة والسكر والحليب الدافئ، ونخمّره ساعة.
  add: [yeast 2 tsp, sugar 3 tbsp, milk 280 ml or water 250 ml]
  wait: 60
  skill: [knead, proof]
- do: نبططه أقراصًا ونعلّمها بالشوكة، ونتركها 30 دقيقة.
  wait: 30
- do: ندهنها بالحليب ونرشها بحبة البركة، ونخبزها في فرن مسخّن مسبقًا على 200 درجة 18 دقيقة.
  add: [milk 2 tbsp or water, nigella 2 tsp]
  timer: 18
  skill: [bake]
  cue: يتحمر وجهها وأسفلها.
