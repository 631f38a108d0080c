title: أرز مقلي بالكيمتشي
aliases: [كيمتشي بوكومباب, رز كوري, Kimchi Fried Rice]
about: عشاء البقايا في كوريا، لونه وطعمه من الكيمتشي وسائله.
course: main
serves: 2
minutes: {prep: 7, cook: 12}
picture: rice-bowl red
steps:
- do: نشوّح الكيمتشي والبصل الأخضر في الزيت 4 دقائق.
  add: [kimchi 200 g (مفروم بسائله), green-onion 2, vegetable-oil 1.5 tbsp]
  timer: 4
  skill: [saute]
  cue: تتحمر أطرافه.
- do: نضيف معجون الفلفل الكوري والأرز المطبوخ ونقلّب 5 دقائق، ثم نضيف زيت السمسم.
  add: [gochujang 1 tbsp, cooked-rice 420 g (بارد), sesame-oil 1 tsp optional]
  timer: 5
  cue: يسخن الأرز كله ويحمر.
- do: نقلي البيض في الزيت 3 دقائق ونضعه فوقه.
  add: [egg 2 optional, vegetable-oil 2 tsp]
  timer: 3
  cue: يجمد البياض.
