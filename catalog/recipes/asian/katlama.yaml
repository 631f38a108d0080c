title: قتلمة أوزبكية
aliases: [كاتلاما, فطير أوزبكي مورق, Katlama]
about: فطير مقلي بطبقات حلزونية، يُصنع عشية العيد ويُهدى للجيران.
course: bread
serves: 6
minutes: {prep: 45, cook: 24, wait: 60}
picture: flatbread golden spiral
steps:
- do: نعجن الدقيق والماء والملح ونريح العجين 30 دقيقة.
  add: [flour 400 g, water 215 ml, salt 1 tsp]
  wait: 30
  skill: [knead]
- do: نفرده رقيقًا جدًا وندهنه بالسمن ونلفه على النشابة، ونشقه طولًا شرائط متراكبة نلفها حلزونات.
  add: [ghee 90 g or tail-fat (مذاب)]
  skill: [roll-dough, laminate]
- do: نبرّدها 30 دقيقة ثم نفردها برفق بسماكة نصف سنتيمتر.
  wait: 30
- do: نقليها في الزيت على نار متوسطة 3 دقائق لكل وجه، ونرشها بالسكر البودرة.
  add: [vegetable-oil 6 tbsp, powdered-sugar 2 tbsp optional]
  timer: 3
  skill: [pan-fry]
  cue: تتفتح الحلقات وتتحمر.
