title: دجاج بالكريمة والفطر
aliases: [فراخ بالكريمة والمشروم, دجاج بالصوص الأبيض, Creamy Mushroom Chicken]
about: تُطبخ صلصته في مقلاة الدجاج نفسها فتأخذ طعم تحميره.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 25}
picture: saute cream
steps:
- do: نتبّل الدجاج بالملح والفلفل الأسود، ونحمّره في الزيت 4 دقائق لكل وجه ونرفعه.
  add: [chicken-breast 650 g (شرائح), salt 1 tsp, black-pepper 0.5 tsp, olive-oil 3 tbsp]
  timer: 4
  skill: [brown]
  cue: يصير ذهبيًا.
- do: نشوّح الفطر والبصل والثوم 8 دقائق.
  add: [mushroom 300 g (شرائح), onion 1 (مفروم), garlic 3]
  timer: 8
  cue: يجف ماء الفطر ويتحمر.
- do: نضيف المرق والكريمة والزعتر ونعيد الدجاج، ونطبخه على نار هادئة 8 دقائق.
  add: [chicken-stock 120 ml or water, cooking-cream 250 ml or coconut-cream, dried-thyme 0.5 tsp]
  timer: 8
  cue: تثخن الصلصة ولا أثر للون الوردي.
