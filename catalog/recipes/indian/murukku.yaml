title: موروكو
aliases: [تشاكلي, مقرمشات الأرز الحلزونية, Murukku]
about: حلزونات مقرمشة من دقيق الأرز، معنى اسمها بالتاميلية المفتول.
course: side
serves: 8
minutes: {prep: 35, cook: 35}
equipment: [مكبس بفتحة نجمية, مطحنة بهارات]
picture: fritters golden spiral
steps:
- do: نحمّص العدس على نار هادئة 6 دقائق، ثم نبرّده ونطحنه ناعمًا وننخله.
  add: [urad-dal 60 g]
  timer: 6
  skill: [toast]
  cue: يشقرّ قليلًا.
- do: نخلطه بدقيق الأرز والكمون والسمسم والملح والزبدة، ونضيف الماء تدريجيًا حتى تتكون عجينة لينة لا تلتصق.
  add: [rice-flour 300 g, cumin-seed 1 tsp, sesame 1 tbsp optional, salt 1.25 tsp, butter 30 g or coconut-oil, water 260 ml]
- do: نكبس العجين حلزونات على ظهر مغرفة مدهونة بالزيت، ونزلقها في زيت غزير على 175 درجة، ونقليها 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [pipe-fry, deep-fry]
  cue: تهدأ الفقاعات ويجف الحلزون فهو ناضج من الداخل.
- do: نبرّدها تمامًا ونحفظها في علبة محكمة.
