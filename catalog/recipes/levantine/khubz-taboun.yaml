title: خبز الطابون
aliases: [طابون, خبز الرضف, Taboon Bread]
about: خبز القرى الفلسطينية، تترك الحصى الساخنة في ظهره حفرًا تحمل الزيت.
course: bread
serves: 6
minutes: {prep: 30, cook: 30, wait: 110}
equipment: [فرن, حصى مخصص للخبز]
picture: flatbread brown disc
steps:
- do: نعجن نوعي الدقيق والخميرة والملح بالماء الدافئ وزيت الزيتون عجينة طرية.
  add: [flour 350 g, whole-wheat-flour 200 g, yeast 2 tsp, salt 1.5 tsp, water 390 ml, olive-oil 1 tbsp]
  skill: [knead]
- do: نتركها تختمر مغطاة 90 دقيقة.
  wait: 90
  skill: [proof]
- do: نقسمها كرات ونريحها 20 دقيقة، ونسخّن الفرن وفيه صينية مفروشة بالحصى الجاف تمامًا إلى 260 درجة.
  wait: 20
- do: نبسط كل كرة باليد ونلقيها على الحصى، ونخبزها 5 دقائق، ثم ننزع بملقط كل حصاة علقت بها.
  timer: 5
  skill: [shape-dough, bake]
  cue: تنتفخ فقاعاتها وتتحمر.
