title: خمير عدني
aliases: [خمير, باخمري, Adeni Khameer]
about: عجين محلّى قليلًا ينتفخ في الزيت، يُغمس في الشاي الملبّن صباحًا وعصرًا.
course: bread
labels: [classic]
serves: 6
minutes: {prep: 25, cook: 15, wait: 80}
picture: fritters golden triangle
steps:
- do: نعجن الدقيق والسكر والخميرة وحبة البركة والهيل والملح بالحليب والزيت.
  add: [flour 400 g, sugar 4 tbsp, yeast 1.5 tsp, nigella 2 tsp, ground-cardamom 0.5 tsp, salt 0.5 tsp, milk 240 ml or coconut-milk, vegetable-oil 2 tbsp]
  skill: [knead]
- do: نغطي العجينة ساعة.
  wait: 60
  skill: [proof]
- do: نفردها أقراصًا بسمك نصف سنتيمتر ونقطعها أرباعًا، ونتركها 20 دقيقة.
  wait: 20
  skill: [roll-dough]
- do: نقليها في زيت غزير على 180 درجة 3 دقائق ونحن نغرف الزيت على وجهها ونقلبها.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
