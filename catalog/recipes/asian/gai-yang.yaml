title: دجاج تايلندي مشوي
aliases: [غاي يانغ, Gai Yang]
about: دجاج مفرود يُتبل بجذور الكزبرة والفلفل الأبيض ويُشوى على جمر هادئ.
course: main
serves: 4
minutes: {prep: 20, cook: 40, wait: 240}
equipment: [شواية]
picture: grill golden
steps:
- do: ندق عشبة الليمون والثوم وسيقان الكزبرة الخضراء والفلفل الأبيض، ونضيف صلصة السمك وسكر النخيل والزيت.
  add: [lemongrass 2, garlic 8, cilantro 0.5, white-pepper 1.5 tsp, fish-sauce 3 tbsp or salt 1.5 tsp, palm-sugar 1.5 tbsp, vegetable-oil 1 tbsp]
  skill: [pound]
- do: ندعك به الدجاج ونبرّده 4 ساعات.
  add: [chicken 1.3 kg (مفتوح من الظهر)]
  wait: 240
  skill: [marinate]
- do: نشويه على جمر هادئ 20 دقيقة لكل وجه.
  timer: 20
  skill: [grill]
  cue: يبلغ الفخذ 74 درجة.
- do: نقطعه ونقدمه مع صلصة الفلفل الحلو الحار.
  add: [sweet-chili-sauce 5 tbsp optional]
