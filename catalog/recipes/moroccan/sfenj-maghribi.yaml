title: السفنج المغربي
aliases: [الشفنج, سفنز, Moroccan Sfenj]
about: حلقات من عجين رخو بلا سكر، يقليها السفناج صباحًا وينظمها في سعفة.
course: breakfast
labels: [classic]
serves: 6
minutes: {prep: 25, cook: 20, wait: 150}
picture: fried-sweet golden ring
steps:
- do: نخلط الدقيق والخميرة والملح والماء الدافئ، ونضرب العجين باليد حتى يصير لزجًا مطاطيًا.
  add: [flour 500 g, yeast 2 tsp, salt 1.25 tsp, water 400 ml]
  skill: [knead]
- do: نغطيه 150 دقيقة حتى يبلغ ثلاثة أمثاله.
  wait: 150
  skill: [proof]
- do: نسخّن الزيت إلى 185 درجة. نقتطع كرة بيد رطبة لا تقطر، ونثقبها ونمطّها حلقة وننزلها في الزيت ونديرها بسيخ لتبقى مفتوحة.
  add: [vegetable-oil]
  skill: [pipe-fry]
  cue: تطفو الحلقة وتنتفخ فورًا.
- do: نقليها دقيقتين لكل وجه ونصفيها، ونقدمها ساخنة مع السكر.
  add: [sugar 4 tbsp optional]
  timer: 2
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
