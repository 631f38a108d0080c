title: كليچة عراقية بالتمر
aliases: [كليجة عراقية, كليجة التمر, Iraqi Kleicha]
about: معجنات العيد في كل بيت عراقي، تُلف على التمر وتُعطّر بالهيل والشمر.
course: sweet
labels: [eid]
serves: 12
minutes: {prep: 45, cook: 25, wait: 60}
equipment: [فرن, شوبك]
picture: biscuits golden spiral
steps:
- do: نخلط الدقيق والخميرة والسكر والملح والهيل والشمر وحبة البركة، ونبسّها بالسمن.
  add: [flour 500 g, yeast 1.5 tsp, sugar 1 tbsp, salt 0.5 tsp, ground-cardamom 1.5 tsp, fennel-seed 1 tsp (مطحون), nigella 1 tsp, ghee 180 g or vegan-butter 200 g]
- do: نعجنها بالماء الدافئ ونغطيها 60 دقيقة.
  add: [water 170 ml]
  wait: 60
  skill: [knead, proof]
- do: نليّن معجون التمر مع الزيت والقرفة والسمسم على نار هادئة 4 دقائق ونتركه يفتر.
  add: [date-paste 450 g, vegetable-oil 2 tbsp, cinnamon 1 tsp, sesame 2 tbsp optional]
  timer: 4
  cue: يسهل فرده.
- do: نفرد العجين مستطيلات بسمك 3 مم ونغطيها بالتمر، ونلفها ونقطعها بعرض إصبعين.
  skill: [roll-dough]
- do: ندهنها بالبيض ونخبزها في فرن مسخّن على 190 درجة 20 دقيقة.
  add: [egg 1 optional]
  timer: 20
  cue: يتحمر وجهها وقاعها.
