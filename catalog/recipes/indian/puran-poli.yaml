title: بوران بولي
aliases: [خبز هندي حلو بالحمص, هوليجي, Puran Poli]
about: خبز رقيق محشو بالحمص المجروش والجاجري، من أطباق الأعياد في ماهاراشترا.
course: sweet
serves: 6
minutes: {prep: 60, cook: 100, wait: 120}
equipment: [صاج, نشابة]
picture: flatbread golden disc
steps:
- do: ننقع الحمص المجروش ساعتين.
  group: للحشوة
  add: [chana-dal 200 g]
  wait: 120
  skill: [soak]
- do: في أثناء ذلك نعجن الدقيق والكركم والملح والزيت بالماء عجينة طرية جدًا ونغطيها.
  group: للعجين
  add: [whole-wheat-flour 220 g (ناعم), turmeric pinch, salt 0.25 tsp, vegetable-oil 3 tbsp, water 150 ml]
  skill: [knead]
- do: نسلق الحمص في ماء وفير بغطاء موارب على نار هادئة 50 دقيقة ونصفيه تمامًا.
  timer: 50
  skill: [boil]
  cue: تُهرس الحبة بسهولة.
- do: نطبخه مع الجاجري والهيل وجوزة الطيب على نار هادئة مع التحريك 15 دقيقة، ثم نمرره من منخل ونبرّده.
  group: للتحلية والخبز
  add: [jaggery 190 g, ground-cardamom 0.75 tsp, nutmeg 0.25 tsp]
  timer: 15
  cue: تقف فيه الملعقة.
- do: نغلّف كرة من الحشوة بكرة أصغر من العجين، ونعفّرها بالدقيق ونفردها رقيقة بلطف.
  add: [whole-wheat-flour 30 g (للفرد)]
  skill: [stuff, roll-dough]
- do: نخبزها على نار متوسطة دقيقتين لكل وجه وندهنها بالسمن.
  add: [ghee 4 tbsp or vegetable-oil]
  timer: 2
  skill: [griddle]
  cue: تنتفخ وتتنقّط بالذهبي.
