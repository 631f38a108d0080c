title: سمبوسة يمنية
aliases: [سنبوسة يمنية, سمبوسة عدنية, سنبوسة لحم, Yemeni Sambosa]
about: تُصنع رقائقها في البيت بفرد الأقراص مدهونة بعضها فوق بعض ثم سلخها بعد التسخين.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 70, cook: 35, wait: 30}
equipment: [صاج]
picture: turnovers golden triangle
steps:
- do: نعجن الدقيق والملح والماء عجينة متماسكة ونريحها 30 دقيقة.
  group: للرقائق
  add: [flour 300 g, salt 0.75 tsp, water 170 ml]
  wait: 30
  skill: [knead]
- do: نفردها أقراصًا صغيرة، ونرص كل أربعة وبينها زيت ورشة دقيق، ثم نفردها معًا رقيقة جدًا.
  add: [vegetable-oil 3 tbsp, flour 3 tbsp (للرش)]
  skill: [roll-dough, laminate]
- do: نسخنها على الصاج دقيقة لكل وجه، ثم نفصل الطبقات ونقصها شرائط ونغطيها.
  timer: 1
  skill: [griddle]
  cue: تنفصل الطبقات دون أن تتحمر.
- do: نقلّب اللحم مع البصل والحوائج والملح 12 دقيقة، ونضيف الكراث والكزبرة الخضراء ونبرّده.
  group: للحشوة
  add: [minced-beef 350 g, onion 2 (مفروم), hawaij 2 tsp, salt 1 tsp, baladi-leek 80 g (مفروم), cilantro 0.5]
  timer: 12
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نطوي الشرائط مثلثات ونحشوها، ونلصقها بالدقيق المعجون بالماء.
  add: [flour 2 tbsp, water 3 tbsp]
  skill: [stuff, seal-pastry]
- do: نقليها في زيت غزير على 175 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
