title: ماريتوتسو بالكريمة
aliases: [ماريتوزو, بريوش بالكريمة, Maritozzi]
about: فطور روما، خبزة حلوة تُشق وتُملأ بالكريمة حتى تستوي بحافتها.
course: breakfast
serves: 8
minutes: {prep: 35, cook: 16, wait: 240}
equipment: [فرن, مضرب كهربائي]
picture: buns golden oval
steps:
- do: نعجن الدقيق والحليب والبيض والسكر والعسل والخميرة والزيت وبشر البرتقال والملح حتى تمط العجينة، ونخمّرها ساعتين.
  add: [bread-flour 350 g, milk 160 ml, egg 1, sugar 50 g, honey 1 tbsp, yeast 1.5 tsp, sunflower-oil 50 ml, orange-zest 2 tsp, salt 0.5 tsp]
  wait: 120
  skill: [knead, proof]
- do: نشكلها أرغفة بيضاوية صغيرة ونغطيها ساعة.
  wait: 60
  skill: [shape-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 16 دقيقة.
  timer: 16
  skill: [bake]
  cue: يتحمر وجهها.
- do: نتركها على شبكة ساعة حتى تبرد تمامًا.
  wait: 60
- do: نخفق الكريمة مع سكر البودرة حتى تتماسك، ونشق الأرغفة طوليًا ونملؤها ونسوي السطح بسكين.
  add: [whipping-cream 400 ml (باردة), powdered-sugar 40 g]
  skill: [whip-cream]
