title: كعك العباس
aliases: [كعك جنوبي, Kaak el Abbas]
about: أقراص صفراء منقوشة، تُوزَّع في جنوب لبنان في عاشوراء والأعياد.
course: sweet
serves: 12
minutes: {prep: 50, cook: 18, wait: 90}
equipment: [فرن, قالب منقوش]
picture: biscuits yellow disc
steps:
- do: نخلط الدقيق والسميد والسكر والكركم واليانسون وجوزة الطيب والخميرة، ونفركها بالسمن والزيت.
  add: [flour 500 g, fine-semolina 120 g, sugar 190 g, turmeric 1.5 tsp, anise 2 tbsp (مطحون), nutmeg 0.5 tsp, yeast 1.5 tsp, ghee 90 g or vegan-butter, vegetable-oil 90 ml]
  skill: [rub-in]
- do: نعجنها بالحليب الدافئ ونتركها 90 دقيقة.
  add: [milk 210 ml or water]
  wait: 90
  skill: [knead]
- do: نكبس كرات منها في القالب حتى يظهر النقش، ونقلبها في صينية.
  skill: [mould-pastry]
- do: نخبزها في فرن مسخَّن إلى 200 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: يتحمر أسفلها ونقشها.
