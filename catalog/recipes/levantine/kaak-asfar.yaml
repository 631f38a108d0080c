title: كعك أصفر
aliases: [خبز العيد الأصفر, قراص العيد, Kaak Asfar]
about: خبز الأعياد في قرى فلسطين والأردن، يُلوَّن بالكركم ويُطبع على قالب خشب.
course: bread
labels: [eid]
serves: 8
minutes: {prep: 45, cook: 16, wait: 110}
equipment: [فرن, قالب خشبي منقوش]
picture: flatbread yellow disc
steps:
- do: نخلط الدقيق بالكركم واليانسون وحبة البركة والسمسم والسكر والخميرة والملح، ونفركه بزيت الزيتون.
  add: [flour 600 g, turmeric 2 tsp, anise 1 tbsp, nigella 1 tbsp, sesame 3 tbsp optional, sugar 3 tbsp, yeast 2 tsp, salt 1.25 tsp, olive-oil 100 ml]
  skill: [rub-in]
- do: نعجنه بالماء الدافئ ونتركه يختمر 90 دقيقة.
  add: [water 310 ml]
  wait: 90
  skill: [knead, proof]
- do: نقسمه كرات بحجم البيضة، ونكبس كل كرة على القالب المزيّت حتى ينطبع النقش، ونقلبها في صينية ونريحها 20 دقيقة.
  wait: 20
  skill: [mould-pastry]
- do: نخبزها في فرن مسخَّن إلى 220 درجة 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: يتورد النقش.
