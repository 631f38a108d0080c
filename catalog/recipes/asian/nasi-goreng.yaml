title: ناسي غورينغ
aliases: [ناسي جورنج, ناسي قورنق, أرز إندونيسي مقلي, Nasi Goreng]
about: أرز إندونيسيا المقلي، لونه البني من الصويا الحلوة الكثيفة.
course: main
serves: 3
minutes: {prep: 15, cook: 14}
picture: rice-bowl brown
steps:
- do: ندق الشالوت والثوم والفلفل الأحمر ومعجون الروبيان والملح.
  add: [shallot 4, garlic 3, red-chili 2, shrimp-paste 0.5 tsp optional, salt 0.5 tsp]
  skill: [pound]
- do: نشوّح المعجون والدجاج في الزيت 6 دقائق.
  add: [chicken-breast 220 g (مكعبات صغيرة), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الأرز المطبوخ وصلصة الصويا الحلوة ونقلّب على نار قوية 4 دقائق.
  add: [cooked-rice 600 g (بارد), sweet-soy-sauce 3 tbsp or coconut-aminos]
  timer: 4
  skill: [stir-fry]
  cue: يسخن كله ويتكرمل قليلًا.
- do: نقلي البيض في الزيت 3 دقائق ونضعه فوقه، وبجانبه الخيار.
  add: [egg 3 optional, vegetable-oil 1 tbsp, cucumber 1 (شرائح)]
  timer: 3
  cue: يجمد البياض.
