title: خلية النحل
aliases: [خلية نحل, خلية بالجبن, Khaliat al-Nahl]
about: كرات خبز بالجبن تتلاصق كقرص الشمع وتُسقى بالعسل.
course: sweet
labels: [classic, ramadan, kids]
serves: 8
minutes: {prep: 35, cook: 30, wait: 90}
equipment: [فرن]
picture: buns golden ball
steps:
- do: نعجن الدقيق والسكر والخميرة والملح بالحليب والزبدة حتى تنعم العجينة، ونغطيها ساعة.
  add: [flour 450 g, sugar 3 tbsp, yeast 2 tsp, salt 0.5 tsp, milk 270 ml, butter 70 g]
  wait: 60
  skill: [knead, proof]
- do: نحشو كرات بحجم الجوزة بالجبن، ونرصها في صينية مستديرة مدهونة بالزيت ونتركها 30 دقيقة.
  add: [kiri 10, vegetable-oil 2 tsp]
  wait: 30
  skill: [stuff]
- do: ندهنها بالحليب وننثر حبة البركة والسمسم، ونخبزها في فرن مسخّن مسبقًا على 180 درجة 25 دقيقة.
  add: [milk 2 tbsp, nigella 1 tsp, sesame 2 tsp optional]
  timer: 25
  skill: [bake]
  cue: تصير ذهبية.
- do: نسقيها ساخنة بالعسل.
  add: [honey 150 g]
