title: فرموزة
aliases: [فرموزا, فرموزة حجازية, Farmoza]
about: فطيرة لحم مورّقة من أصل بخاري، تُباع مع المنتو في رمضان.
course: side
labels: [ramadan]
serves: 6
minutes: {prep: 60, cook: 40, wait: 90}
equipment: [فرن]
picture: turnovers golden triangle
steps:
- do: نعجن الدقيق والملح والماء ونريحه 30 دقيقة.
  group: للعجين
  add: [flour 400 g, salt 1 tsp, water 220 ml]
  wait: 30
  skill: [knead]
- do: نفرده رقيقًا جدًا وندهنه بالسمن ونلفه أسطوانة، ونبرّده ساعة.
  add: [ghee 100 g or vegan-butter]
  wait: 60
  skill: [laminate]
- do: نقلّب اللحم والبصل والبهارات والملح في مقلاة على نار متوسطة 12 دقيقة ونبرّده.
  group: للحشوة
  add: [minced-lamb 400 g, onion 3 (مفروم), cumin 2 tsp, black-pepper 1 tsp, salt 1 tsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نقطع الأسطوانة شرائح ونفردها، ونحشوها ونطويها مثلثات.
  skill: [roll-dough, seal-pastry]
- do: ندهنها بالبيض وننثر حبة البركة، ونخبزها في فرن مسخَّن إلى 200 درجة 28 دقيقة.
  add: [egg 1 optional, nigella 2 tsp]
  timer: 28
  skill: [bake]
  cue: تتحمر وتظهر طبقاتها.
