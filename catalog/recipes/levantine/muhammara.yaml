title: محمرة حلبية
aliases: [محمرة, محمرة بالجوز, Muhammara]
about: مازة حلب من الفلفل الأحمر والجوز ودبس الرمان، وتُترك خشنة قليلًا.
course: side
serves: 6
minutes: {prep: 15, cook: 30, wait: 15}
equipment: [فرن, محضّرة طعام]
picture: dip red
steps:
- do: نشوي الفلفل الرومي في فرن مسخَّن إلى 230 درجة 30 دقيقة.
  add: [red-bell-pepper 3]
  timer: 30
  skill: [roast]
  cue: يتبقع قشره بالسواد.
- do: نغطيه 15 دقيقة، ثم نقشّره وننزع بذوره.
  wait: 15
- do: نطحنه على نبضات مع الجوز والبقسماط والفلفل الحلبي والكمون والملح.
  add: [walnut 120 g or sunflower-seed, breadcrumb 60 g or gluten-free-breadcrumb, aleppo-pepper 1 tbsp, cumin 1 tsp, salt 0.5 tsp]
  skill: [blend]
- do: نخلطه بدبس الرمان وزيت الزيتون ونفرده في صحن.
  add: [pomegranate-molasses 2 tbsp, olive-oil 5 tbsp]
