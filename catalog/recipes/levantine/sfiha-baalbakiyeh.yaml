title: صفيحة بعلبكية
aliases: [صفيحة, Sfiha Baalbakiyeh]
about: مربعات صغيرة مقروصة الزوايا، يحضّر لحّامو بعلبك حشوتها من لحم الغنم والطماطم.
course: main
serves: 6
minutes: {prep: 60, cook: 28, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread golden ball
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 1.5 tsp, sugar 1 tsp, salt 1.25 tsp, water 280 ml, vegetable-oil 4 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نفرم البصل والطماطم ناعمًا ونصفيهما، ونخلطهما باللحم والبهارات والملح.
  group: للحشوة
  add: [onion 2, tomato 3, minced-lamb 500 g, seven-spice 1.5 tsp, aleppo-pepper 1 tsp, salt 1.25 tsp]
  skill: [chop]
- do: نرقّ العجينة ونقطعها دوائر صغيرة، ونضع الحشوة في وسطها.
  skill: [roll-dough]
- do: نقرص أربع زوايا بقوة فتصير مربعًا مفتوحًا.
  skill: [shape-dough]
- do: نخبزها على دفعتين في فرن مسخَّن إلى 230 درجة 14 دقيقة.
  timer: 14
  skill: [bake]
  cue: يتورد العجين ولا أثر للون الوردي.
