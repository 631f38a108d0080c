title: كبة مشوية
aliases: [كبة على الفحم, كبة مشوية شامية, Grilled Kibbeh]
about: قباب كبة تُحشى بالشحم والجوز والرمان، فيذوب الشحم داخلها على الجمر.
course: main
labels: [guests]
serves: 6
minutes: {prep: 60, cook: 16, wait: 80}
equipment: [شواية, محضّرة طعام]
picture: grill brown dome
steps:
- do: نغسل البرغل ونتركه مع الماء 20 دقيقة.
  group: للعجينة
  add: [fine-bulgur 350 g, water 0.75 cup]
  wait: 20
  skill: [soak]
- do: نطحنه مع اللحم والبصل والبهارات والملح، وندعكه حتى يصير لدنًا.
  add: [minced-lamb 500 g (بلا دهن), onion 1, kibbeh-spice 2 tsp, salt 1.5 tsp]
  skill: [knead]
- do: نفرم اللية ناعمًا، ونخلطها بالجوز وحب الرمان والفلفل الحلبي والملح.
  group: للحشوة
  add: [tail-fat 180 g, walnut 80 g optional (مجروش), pomegranate 0.5, aleppo-pepper 2 tsp, salt 0.5 tsp]
  skill: [chop]
- do: نجوّف كرة بحجم قبضة صغيرة ونحشوها، ثم نغلقها قبة مسطحة القاعدة.
  skill: [shape-kibbeh]
- do: نبرّد الأقراص في الثلاجة ساعة.
  wait: 60
- do: ندهنها بالزيت ونشويها على جمر هادئ 8 دقائق لكل وجه.
  add: [vegetable-oil 2 tbsp]
  timer: 8
  skill: [grill]
  cue: تتحمر ويبلغ داخلها 74 درجة.
