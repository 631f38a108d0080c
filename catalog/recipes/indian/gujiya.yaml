title: غوجيا
aliases: [كارانجي, سمبوسة حلوة هندية, Gujiya]
about: أهلّة مقلية محشوة بالحليب المركّز، تُصنع في شمال الهند لعيد الربيع.
course: sweet
serves: 8
minutes: {prep: 60, cook: 38, wait: 30}
equipment: [نشابة]
picture: turnovers golden crescent
steps:
- do: نفرك الدقيق بالسمن، ونعجنه بالماء عجينة متماسكة نغطيها 30 دقيقة.
  group: للعجين
  add: [flour 260 g, ghee 55 g, water 105 ml]
  wait: 30
  skill: [knead]
- do: نقلّب الخويا على نار هادئة 7 دقائق ونتركها تبرد.
  group: للحشوة
  add: [khoya 200 g (مفتتة)]
  timer: 7
  cue: تشقرّ قليلًا.
- do: نخلطها بالسكر البودرة وجوز الهند واللوز والزبيب والهيل.
  add: [powdered-sugar 90 g, desiccated-coconut 30 g, almond 40 g optional (مفروم), raisin 25 g, ground-cardamom 0.5 tsp]
- do: نفرد العجين دوائر بعرض 10 سم ونحشوها، ونبلل الحافة ونطويها هلالًا ونضفرها بإحكام.
  skill: [roll-dough, seal-pastry]
- do: نقليها في زيت غزير على 155 درجة 10 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 10
  skill: [deep-fry]
  cue: تصير ذهبية فاتحة هشة.
