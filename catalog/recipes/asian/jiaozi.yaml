title: دمبلنغ صيني باللحم
aliases: [جياوزي, دامبلينغ, دمبلنج, زلابية صينية, Jiaozi]
about: تجتمع أسر شمال الصين على طيّه ليلة رأس السنة، ويحشوه مسلموها بلحم البقر أو الغنم.
course: main
serves: 4
minutes: {prep: 70, cook: 16, wait: 40}
picture: dumplings white crescent
steps:
- do: نعجن الدقيق والماء عجينة قاسية ملساء، ونغطيها 40 دقيقة.
  group: للعجين
  add: [flour 320 g, water 170 ml]
  wait: 40
  skill: [knead]
- do: نفرك الملفوف الصيني بالملح ونعصره، ونخلطه باللحم والزنجبيل والبصل الأخضر وصلصة الصويا وزيت السمسم في اتجاه واحد.
  group: للحشوة
  add: [napa-cabbage 300 g (مفروم), salt 0.75 tsp, minced-beef 350 g, ginger 15 g (مبشور), green-onion 3, soy-sauce 2 tbsp or coconut-aminos, sesame-oil 1 tbsp or vegetable-oil]
- do: نفرد العجين أقراصًا قطرها 8 سم أطرافها أرق من وسطها، ونحشوها ونغلقها أهلّة بثنيات محكمة.
  skill: [roll-dough, pleat-dumplings]
- do: نسلقها في ماء وفير 7 دقائق لكل دفعة.
  timer: 7
  skill: [boil]
  cue: تنتفخ ولا أثر للون الوردي في الحشوة.
- do: نقدمها مع الخل الأسود.
  add: [black-vinegar 3 tbsp optional]
