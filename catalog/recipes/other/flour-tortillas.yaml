title: خبز التورتيلا
aliases: [تورتيلا, عيش تورتيلا, خبز الراب, Flour Tortillas]
about: عشرة أرغفة رقيقة بلا خميرة، تُلف على الحشوة دون أن تتكسر.
course: bread
serves: 5
minutes: {prep: 30, cook: 20, wait: 30}
equipment: [نشابة, مقلاة ثقيلة واسعة]
picture: flatbread cream disc
steps:
- do: نفرك الزيت في الدقيق مع الملح والبيكنج باودر حتى يشبه الرمل الرطب.
  add: [flour 375 g, salt 1 tsp, baking-powder 1 tsp, vegetable-oil 65 ml]
  skill: [rub-in]
- do: نصب الماء ونعجن حتى نحصل على عجينة ملساء لا تلتصق.
  add: [water 210 ml (دافئ)]
  skill: [knead]
- do: نقسمها كرات بحجم البيضة، ونغطيها لترتاح 30 دقيقة.
  wait: 30
- do: نرق كل كرة على قليل من الدقيق دائرة قطرها 22 سم.
  add: [flour 2 tbsp (للفرد)]
  skill: [roll-dough]
- do: نحمّي المقلاة جافة على نار متوسطة إلى عالية، ونخبز الرغيف نحو دقيقة لكل وجه.
  timer: 1
  skill: [griddle]
  cue: تنتفخ فيه فقاعات وتظهر نقط بنية وهو ما زال لينًا.
- do: نرصّ الأرغفة داخل فوطة مطوية، فيحفظ بخارها ليونتها.
