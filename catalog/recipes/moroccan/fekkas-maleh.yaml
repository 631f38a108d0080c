title: الفقاص المالح
aliases: [فقاص بالجبن والزيتون, Savoury Fekkas]
about: قطع صغيرة مالحة بالجبن والزعتر، تُقدَّم مع الشاي بجانب الحلوى.
course: side
serves: 10
minutes: {prep: 25, cook: 20, wait: 60}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نفرك الدقيق والبيكنج باودر والملح بالزبدة.
  add: [flour 300 g, baking-powder 1.5 tsp, salt 0.5 tsp, butter 100 g]
  skill: [rub-in]
- do: نضيف الجبن والزيتون والزعتر البري والفلفل المجروش، ونجمعها بالبيض والحليب.
  add: [gouda 100 g (مبشور), green-olive 60 g (مفروم), dried-thyme 2 tsp, chili-flakes 0.5 tsp, egg 1, milk 2 tbsp]
- do: نفتل العجين حبالًا بسماكة الإبهام ونبرّدها ساعة.
  wait: 60
- do: نقطعها دوائر ونخبزها في فرن مسخَّن إلى 180 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تذهّب وتقرمش.
