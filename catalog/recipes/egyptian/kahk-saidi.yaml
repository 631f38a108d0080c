title: كحك صعيدي بالعجوة
aliases: [كحك أصفر, كحك حلقات بالعجوة, Saidi Date Kahk]
about: حلقات منقوشة صفراء بالكركم، تُحشى بالعجوة ولا تُرش بالسكر.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 70, cook: 25, wait: 60}
equipment: [فرن, منقاش]
picture: biscuits yellow ring
steps:
- do: نخلط الدقيق والكركم والشمر واليانسون والملح، ونبسّها بالسمن الدافئ.
  add: [flour 500 g, turmeric 0.5 tsp, fennel-seed 1 tsp, anise 1 tsp, salt 0.25 tsp, ghee 190 g or vegan-butter]
  skill: [rub-in]
- do: نعجنها بالخميرة والسكر والحليب الدافئ، ونخمّرها ساعة.
  add: [yeast 1.5 tsp, sugar 3 tbsp, milk 180 ml or water]
  wait: 60
  skill: [knead, proof]
- do: نليّن العجوة بالسمن والقرفة، ونفتلها حبالًا رفيعة.
  add: [date-paste 350 g, ghee 1 tbsp or vegetable-oil, cinnamon 1 tsp]
- do: نبسط العجين شرائط ونلفها على العجوة، ونغلقها حلقات وننقش ظهرها بالمنقاش.
  skill: [shape-dough, mould-pastry]
- do: نخبزها في فرن مسخّن مسبقًا على 185 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تتحمر أطراف النقش.
