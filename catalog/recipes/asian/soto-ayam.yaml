title: شوربة سوتو أيام
aliases: [سوتو, شوربة الدجاج الإندونيسية, Soto Ayam]
about: مرق أصفر بالكركم لكل مدينة إندونيسية صيغتها منه.
course: soup
serves: 5
minutes: {prep: 25, cook: 50}
picture: noodle-soup yellow
steps:
- do: ندق الشالوت والثوم والزنجبيل والبهارات، ونشوّحها في الزيت مع عشبة الليمون وورق الليمون 5 دقائق.
  add: [shallot 6, garlic 4, ginger 20 g, turmeric 1.5 tsp, coriander 2 tsp, vegetable-oil 2 tbsp, lemongrass 2, lime-leaf 4]
  timer: 5
  skill: [pound, saute]
  cue: تذهب الرائحة النيئة.
- do: نضيف الدجاج والماء والملح ونطهو مغطى على نار هادئة 40 دقيقة، ثم ننسّل اللحم.
  add: [chicken-pieces 800 g, water 1.8 l, salt 2.5 tsp]
  timer: 40
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نسلق شعيرية الأرز 3 دقائق.
  add: [rice-vermicelli 150 g]
  timer: 3
  cue: تلين.
- do: نوزعها مع الملفوف والدجاج والبيض المسلوق، ونصب المرق المغلي ونعصر الليمون الأخضر.
  add: [cabbage 120 g (خيوط), boiled-egg 3 optional, lime 2]
