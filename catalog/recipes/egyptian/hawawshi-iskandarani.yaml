title: حواوشي إسكندراني
aliases: [حواوشي بالعجين, Alexandrian Hawawshi]
about: في الإسكندرية يُخبز لحم الحواوشي بين قرصين من عجين طري بدل الرغيف الجاهز.
course: main
serves: 5
minutes: {prep: 40, cook: 22, wait: 60}
equipment: [فرن]
picture: pie golden disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ والزيت حتى ينعم العجين، ونخمّره مغطى ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, sugar 1 tsp, salt 1 tsp, water 320 ml, vegetable-oil 2 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نخلط اللحم بالبصل والطماطم والفلفل الحار والملح والبهارات.
  group: للحشو
  add: [minced-beef 500 g, onion 2 (مفروم ومعصور), tomato 1 (مفرومة بلا بذور), green-chili 2 (مفروم), salt 1.25 tsp, meat-spice 1 tbsp]
- do: نقسم العجين كرات ونفردها أقراصًا رقيقة. نفرد اللحم على قرص ونغطيه بآخر، ونبرم الحواف ونثقب الوسط.
  skill: [roll-dough, seal-pastry]
- do: نخبزه على صينية محمّاة مع الفرن على 230 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: يتحمر العجين ولا أثر للون الوردي في الحشو.
- do: ندهنه بالسمن فور خروجه ونقطّعه أرباعًا.
  add: [ghee 1 tbsp or vegetable-oil]
