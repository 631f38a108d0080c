title: كعك باليانسون
aliases: [كعك الشاي, كعك يانسون, بسكويت اليانسون, Anise Kaak]
about: حلقات يابسة قليلة الحلاوة، تُغمس في الشاي.
course: sweet
serves: 12
minutes: {prep: 30, cook: 25, wait: 20}
equipment: [فرن]
picture: biscuits golden ring
steps:
- do: نخلط الدقيق والسكر واليانسون والسمسم والبيكنج باودر، ونفركها بالزيت.
  add: [flour 450 g, sugar 130 g, anise 2 tbsp, sesame 4 tbsp optional, baking-powder 2 tsp, vegetable-oil 160 ml]
  skill: [rub-in]
- do: نجمعها بالماء الدافئ ونريحها 20 دقيقة.
  add: [water 130 ml]
  wait: 20
- do: نفتلها حبالًا بسمك الإصبع ونصلها حلقات.
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية جافة.
