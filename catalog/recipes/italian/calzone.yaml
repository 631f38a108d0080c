title: كالزوني
aliases: [كالزون, بيتزا مطوية, Calzone]
about: بيتزا نابولي المطوية على الريكوتا، ومعنى اسمها ساق السروال.
course: main
labels: [kids]
serves: 4
minutes: {prep: 30, cook: 18, wait: 120}
equipment: [فرن]
picture: turnovers golden crescent
steps:
- do: نعجن الدقيق والماء والخميرة والملح وزيت الزيتون حتى تنعم العجينة، ونخمّرها ساعتين.
  add: [bread-flour 450 g, water 280 ml, yeast 1 tsp, salt 1.5 tsp, olive-oil 2 tbsp]
  wait: 120
  skill: [knead, proof]
- do: نخلط الريكوتا والموزاريلا والسلامي البقري والفلفل.
  add: [ricotta 250 g (مصفاة), mozzarella 200 g, salami 100 g optional (مكعبات), black-pepper 0.5 tsp]
- do: نفرد العجين أقراصًا قطرها 24 سم، ونحشو أنصافها ونطويها ونبرم الحافة. نثقب الوجه وندهنه بالطماطم المصفاة.
  add: [passata 100 g]
  skill: [seal-pastry]
- do: نخبزها في فرن مسخّن مسبقًا على 240 درجة 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: تنتفخ وتتحمر.
