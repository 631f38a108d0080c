title: فطاير الجبنة الشامية
aliases: [فطائر جبنة قوارب, شخاتير جبنة, Cheese Fatayer]
about: قوارب عجين مفتوحة بالجبن الأبيض والبقدونس.
course: side
labels: [classic, ramadan, kids]
serves: 8
minutes: {prep: 40, cook: 15, wait: 60}
equipment: [فرن, شوبك]
picture: turnovers golden boat
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب الدافئ والزيت، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, sugar 1 tbsp, salt 1 tsp, milk 300 ml or water, vegetable-oil 4 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نبشر الجبن ونخلطه بالبيضة والبقدونس وحبة البركة.
  group: للحشوة
  add: [akkawi 450 g (منقوع من ملحه), egg 1 optional, parsley 0.5 (مفروم), nigella 1 tsp]
  skill: [grate]
- do: نرقّ العجينة قطعًا بيضاوية ونحشوها، ونرفع جانبيها ونقرص الطرفين.
  skill: [roll-dough, shape-dough]
- do: نخبزها في فرن مسخَّن إلى 220 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تتورد ويتماسك وسطها.
