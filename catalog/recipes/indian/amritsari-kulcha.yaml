title: كولتشا أمريتساري
aliases: [كلشة بالبطاطس, Amritsari Kulcha]
about: خبز مورّق محشو بالبطاطس وحب الرمان المجفف، يُكسر باليد ويُسقى بالزبدة.
course: bread
serves: 6
minutes: {prep: 50, cook: 50, wait: 90}
equipment: [فرن, نشابة]
picture: flatbread golden disc
steps:
- do: نعجن الدقيق والبيكنج باودر والملح مع الزبادي والماء عجينة طرية، ونغطيها ساعة.
  group: للعجين
  add: [flour 400 g, baking-powder 1 tsp, salt 1 tsp, yogurt 80 g or coconut-yogurt, water 190 ml]
  wait: 60
  skill: [knead]
- do: نفردها مستطيلًا وندهنه بمعظم الزبدة، ونطويه أثلاثًا ونفرده ونلفه أسطوانة، ونبرّدها 30 دقيقة.
  add: [butter 100 g or vegan-butter (لينة)]
  wait: 30
  skill: [laminate]
- do: نسلق البطاطس 25 دقيقة، ونهرسها باردة مع البصل والفلفل الأخضر وحب الرمان المجفف والملح.
  group: للحشوة
  add: [potato 450 g, onion 1 (مفروم ناعمًا), green-chili 2, anardana 2 tsp (مدقوق), salt 0.75 tsp]
  timer: 25
  skill: [boil, mash]
  cue: تلين البطاطس تمامًا.
- do: نقطع الأسطوانة قطعًا ونحشوها ونغلقها، ونبسطها بالأصابع ونضغط على وجهها الكزبرة الحب.
  add: [coriander-seed 1 tbsp (مجروشة)]
  skill: [stuff]
- do: نحمّي الفرن وفيه صينية على 250 درجة، ونخبزها عليها 8 دقائق لكل دفعة، وندهنها بباقي الزبدة.
  timer: 8
  skill: [bake]
  cue: تقرمش وتتبقّع بالبني.
