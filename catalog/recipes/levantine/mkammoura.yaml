title: مكمورة
aliases: [مكمورة إربد, Makmoura]
about: طبق قرى شمال الأردن، طبقات عجين يُكمر بينها الدجاج والبصل بزيت الزيتون.
course: main
serves: 8
minutes: {prep: 60, cook: 120, wait: 40}
equipment: [فرن, شوبك, قدر فرن]
picture: pie brown
steps:
- do: نعجن نوعي الدقيق وحبة البركة والملح بالماء وزيت الزيتون، ونريحها 40 دقيقة.
  group: للعجين
  add: [whole-wheat-flour 400 g, flour 350 g, nigella 1 tbsp, salt 2 tsp, water 450 ml, olive-oil 3 tbsp]
  wait: 40
  skill: [knead]
- do: نطهو البصل والدجاج في زيت الزيتون مع البهارات والملح 25 دقيقة.
  group: للحشوة
  add: [onion 1.2 kg (مفروم), chicken-thigh 1 kg (قطع بلا عظم), olive-oil 1 cup, seven-spice 1 tbsp, cumin 1 tsp, turmeric 1 tsp, salt 2.5 tsp]
  timer: 25
  skill: [saute]
  cue: يذبل البصل ويبيضّ الدجاج.
- do: نرقّ العجينة رقائق، ونبطّن القدر بأكبرها، ثم نبادل بين الحشوة والرقائق ونغلق الأطراف وندهن الوجه من زيتها.
  skill: [roll-dough, layer]
- do: نحكم الغطاء ونخبزها في فرن مسخَّن إلى 180 درجة 75 دقيقة.
  timer: 75
  skill: [sealed-roast]
  cue: تنضج الطبقات ويتجاوز وسطها 74 درجة.
- do: نكشفها ونتابع 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: يحمرّ الوجه.
