title: براتا بالبطاطس
aliases: [آلو براتا, الو باراثا, Aloo Paratha]
about: خبز محشو بالبطاطس المتبّلة، فطور البنجاب المشبع.
course: bread
serves: 4
minutes: {prep: 35, cook: 55, wait: 20}
equipment: [صاج, نشابة]
picture: flatbread golden disc
steps:
- do: نسلق البطاطس 25 دقيقة، ثم نقشرها ونهرسها ناعمة ونبرّدها.
  group: للحشوة
  add: [potato 500 g]
  timer: 25
  skill: [boil, mash]
  cue: تلين حتى قلبها.
- do: نخلطها بالفلفل الأخضر والكزبرة الخضراء والبهارات والملح.
  add: [green-chili 2 (مفروم ناعمًا), cilantro 15 g, cumin 1 tsp, amchur 1 tsp, garam-masala 0.5 tsp, salt 0.75 tsp]
- do: نعجن الدقيق والملح بالماء عجينة طرية ونريحها 20 دقيقة.
  group: للعجين
  add: [whole-wheat-flour 300 g, salt 0.5 tsp, water 200 ml]
  wait: 20
  skill: [knead]
- do: نبسط كرة من العجين ونغلقها على كرة مثلها من الحشوة، ثم نعفّرها بالدقيق ونفردها برفق قرصًا بعرض 18 سم.
  add: [whole-wheat-flour 30 g (للفرد)]
  skill: [stuff, roll-dough]
- do: نخبزها على صاج متوسط السخونة دقيقتين لكل وجه وندهنها بالسمن.
  add: [ghee 4 tbsp or vegetable-oil]
  timer: 2
  skill: [griddle]
  cue: تظهر بقع بنية مقرمشة.
