title: عوامة شامية
aliases: [عوامة, عويمات, عوامات, Awameh]
about: كرات تعوم في الزيت، وتُقلى في الشام مرتين لتبقى قشرتها كالزجاج.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 25, cook: 30, wait: 75}
picture: fried-sweet golden ball
steps:
- do: نخفق الدقيق والنشا والخميرة والسكر بالماء الدافئ حتى يصير الخليط لزجًا، ونتركه 75 دقيقة.
  add: [flour 260 g, cornstarch 40 g, yeast 1.5 tsp, sugar 1 tsp, water 300 ml]
  wait: 75
  skill: [mix-batter, proof]
- do: نعصر الخليط من قبضة اليد، ونقطع كرات بملعقة مزيّتة ونسقطها في زيت حرارته 160 درجة، ونقلّبها 4 دقائق.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تنتفخ وتصفرّ.
- do: نرفع الحرارة إلى 185 درجة ونعيدها دقيقتين.
  timer: 2
  skill: [deep-fry]
  cue: تصير ذهبية قاسية القشرة.
- do: نغمسها في القطر البارد ونصفيها.
  add: [sugar-syrup 2 cup]
