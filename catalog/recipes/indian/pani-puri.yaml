title: باني بوري
aliases: [غول غابا, بوتشكا, Pani Puri]
about: كرات جوفاء تُملأ بماء النعناع الحامض وتؤكل لقمة واحدة.
course: side
serves: 6
minutes: {prep: 70, cook: 45, wait: 30}
equipment: [نشابة, خلاط]
picture: fritters golden ball
steps:
- do: نعجن السميد والدقيق والبيكربونات بالماء عجنًا طويلًا حتى تصير العجينة قاسية مرنة، ونغطيها 30 دقيقة.
  group: للبوري
  add: [fine-semolina 180 g, flour 2 tbsp, baking-soda pinch, water 95 ml]
  wait: 30
  skill: [knead]
- do: نطحن النعناع والكزبرة الخضراء والفلفل الأخضر والتمر الهندي والكمون والملح الأسود مع الماء، ونصفيه ونبرّده.
  group: للماء الحامض
  add: [mint 40 g, cilantro 30 g, green-chili 2, tamarind 30 g (بلا بذور), cumin 1.5 tsp, black-salt 1.5 tsp, water 3 cup]
  skill: [blend]
- do: نسلق البطاطس 25 دقيقة، ونهرسها مع الحمص والملح.
  group: للحشوة
  add: [potato 350 g, cooked-chickpea 150 g, salt 0.5 tsp]
  timer: 25
  skill: [boil, mash]
  cue: تلين البطاطس.
- do: نفرد العجين رقيقًا متساويًا، ونقطعه دوائر بعرض 4 سم نبقيها تحت فوطة رطبة.
  skill: [roll-dough]
- do: نقليها في زيت غزير على 190 درجة دقيقتين لكل دفعة، ونضغطها برفق لتنتفخ ثم نقلبها.
  add: [vegetable-oil (للقلي)]
  timer: 2
  skill: [deep-fry]
  cue: تصير كرات ذهبية صلبة.
- do: حين تبرد نثقب كل كرة، ونضع فيها من الحشوة ونملؤها بالماء الحامض ونأكلها فورًا.
