title: كعك العيد اليمني
aliases: [كعك يمني, كعك بلدي, Yemeni Eid Kaak]
about: كعك قليل الحلاوة بالسمن وحبة البركة، يُنقش ويُقدَّم مع الزبيب واللوز في العيد.
course: sweet
labels: [classic, eid]
serves: 10
minutes: {prep: 45, cook: 22, wait: 60}
equipment: [فرن, قالب نقش]
picture: biscuits golden disc
steps:
- do: نفرك الدقيق والسكر والملح والبيكنج باودر بالسمن حتى يصير كالرمل.
  add: [flour 500 g, sugar 80 g, salt 0.75 tsp, baking-powder 1 tsp, ghee 180 g]
  skill: [rub-in]
- do: نضيف البيض والخميرة والحليب وحبة البركة، ونجمع العجينة ونغطيها ساعة.
  add: [egg 2, yeast 1 tsp, milk 80 ml, nigella 1 tbsp]
  wait: 60
  skill: [proof]
- do: نضغط كرات منها في القالب ونطرقه لتخرج منقوشة، وندهنها بالصفار.
  add: [egg-yolk 1]
  skill: [mould-pastry]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تصير ذهبية من الوجهين.
