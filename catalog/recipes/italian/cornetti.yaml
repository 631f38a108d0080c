title: كورنيتو الفطور الإيطالي
aliases: [كرواسون إيطالي, كورنيتي, Cornetti]
about: أحلى من الكرواسون وأطرى، إذ يدخل البيض وبشر البرتقال في عجينه.
course: breakfast
serves: 12
minutes: {prep: 75, cook: 18, wait: 720}
equipment: [فرن, نشّابة]
picture: buns golden crescent
steps:
- do: نعجن الدقيق والحليب والبيض والسكر والخميرة والملح وبشر البرتقال، ثم ندخل الزبدة. نغطي العجينة في الثلاجة 8 ساعات.
  group: للعجين
  add: [bread-flour 500 g, milk 170 ml, egg 2, sugar 80 g, yeast 2.5 tsp, salt 1.25 tsp, orange-zest 1 tbsp, butter 50 g (طرية)]
  wait: 480
  skill: [knead]
- do: ندق الزبدة مربعًا ضلعه 18 سم، ونغلفه بالعجين المفرود. نفرده مستطيلًا طويلًا ونطويه أثلاثًا.
  group: للتوريق
  add: [butter 250 g (باردة)]
  skill: [laminate]
- do: نكرر الفرد والطي مرتين، ونبرّد العجين 30 دقيقة بعد كل طية.
  wait: 30
- do: نفرده بسمك 4 مم ونقطعه مثلثات طويلة، ونلفها من القاعدة، ونخمّرها في مكان معتدل 150 دقيقة.
  wait: 150
  skill: [shape-dough, proof]
  cue: تتضاعف وترتج عند هز الصينية.
- do: ندهنها بالبيض ونخبزها في فرن مسخّن مسبقًا على 190 درجة 18 دقيقة.
  group: للوجه
  add: [egg 1 (مخفوق)]
  timer: 18
  skill: [bake]
  cue: تتحمر وتتفتح طبقاتها.
