title: قبوط
aliases: [قبوط كويتي, گبوط, Gabout]
about: كرات عجين محشوة بالبصل والزبيب تُطبخ في مرق اللحم.
course: main
serves: 6
minutes: {prep: 60, cook: 125, wait: 30}
picture: dumplings red ball
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  group: للمرق
  add: [bone-in-lamb 800 g, onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 75 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 2 tbsp, gulf-spice 1 tbsp, dried-lime 2, salt 2 tsp, water 2.25 l]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نعجن الدقيق والملح والماء ونريحه 30 دقيقة.
  group: للعجين والحشو
  add: [whole-wheat-flour 350 g, salt 0.75 tsp, water 220 ml]
  wait: 30
  skill: [knead]
- do: نشوّح البصل في الزيت مع الزبيب واللومي المطحون والملح 12 دقيقة.
  add: [onion 4 (مفروم), vegetable-oil 2 tbsp, raisin 80 g, ground-dried-lime 2 tsp, salt 0.5 tsp]
  timer: 12
  skill: [saute]
  cue: يتحمر ويجف.
- do: نرقق قطعًا صغيرة من العجين في الكف ونحشوها، ونجمع أطرافها ونغلقها بإحكام.
  skill: [stuff, pleat-dumplings]
- do: نسقطها في المرق المغلي ونطهوها على نار هادئة 28 دقيقة.
  timer: 28
  skill: [simmer]
  cue: تطفو وينضج عجينها.
