title: شياو لونغ باو
aliases: [دمبلنغ الشوربة, شاولونغ باو, Xiaolongbao]
about: صرر من شنغهاي يدخلها المرق هلامًا باردًا فيذوب داخلها بالبخار.
course: main
serves: 4
minutes: {prep: 80, cook: 22, wait: 210}
equipment: [سلة بخار]
picture: dumplings white dome
steps:
- do: نرش الجيلاتين على المرق البارد حتى يتشرب، ثم نسخّنه 3 دقائق.
  group: للحشوة
  add: [gelatine 8 g or agar 1 tsp, chicken-stock 250 ml]
  timer: 3
  cue: يبدأ الغليان ويذوب المسحوق كله.
- do: نبرّده في الثلاجة 3 ساعات ثم نفرمه.
  wait: 180
  skill: [set]
- do: نخلط الدجاج المفروم والزنجبيل وصلصة الصويا والسكر والملح، ونضيف الهلام ونعيده إلى الثلاجة.
  add: [minced-chicken 300 g, ginger 15 g (مبشور), soy-sauce 1 tbsp or coconut-aminos, sugar 1 tsp, salt 0.5 tsp]
- do: نعجن الدقيق بالماء الدافئ حتى ينعم، ونريحه 30 دقيقة.
  group: للعجين
  add: [flour 220 g, water 120 ml]
  wait: 30
  skill: [knead]
- do: نفرده أقراصًا رقيقة جدًا قطرها 9 سم، ونحشوها ونجمع حوافها بثنيات صغيرة ونقرص القمة.
  skill: [roll-dough, pleat-dumplings]
- do: نبخّرها على ورق زبدة مثقوب 9 دقائق لكل دفعة، ونثقبها قبل الأكل فمرقها حارق.
  add: [baking-paper 2]
  timer: 9
  skill: [steam]
  cue: يشف العجين والحشو ناضج من الداخل.
