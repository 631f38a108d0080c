title: خاجا
aliases: [كاجا, رقائق هندية بالقطر, Khaja]
about: أصابع مورّقة تتفتح طبقاتها في الزيت، تشتهر بها أوديشا وبيهار.
course: sweet
serves: 8
minutes: {prep: 45, cook: 35, wait: 30}
equipment: [نشابة]
picture: layered-pastry golden finger
steps:
- do: نعجن الدقيق والسمن والملح بالماء عجينة متماسكة، ونريحها 30 دقيقة.
  add: [flour 260 g, ghee 2 tbsp or vegetable-oil, salt pinch, water 125 ml]
  wait: 30
  skill: [knead]
- do: نفردها مستطيلًا رقيقًا جدًا، وندهنه بالسمن المخفوق مع النشا ونلفه أسطوانة محكمة.
  add: [ghee 3 tbsp or coconut-oil, cornstarch 3 tbsp]
  skill: [roll-dough, laminate]
- do: نقطعها قطعًا بعرض إصبع، ونمرر النشابة على كل قطعة مرة لتستطيل.
- do: نغلي السكر والماء والهيل 8 دقائق.
  group: للقطر
  add: [sugar 300 g, water 150 ml, cardamom 3]
  timer: 8
  skill: [syrup]
  cue: يثخن كالعسل.
- do: نقلي القطع في زيت غزير على 155 درجة 8 دقائق لكل دفعة، ثم نغمسها في القطر الدافئ ونرفعها على شبك.
  add: [vegetable-oil (للقلي)]
  timer: 8
  skill: [deep-fry]
  cue: تتفتح الطبقات وتشقرّ.
