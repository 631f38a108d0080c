title: بركوكش بالحليب
aliases: [المحمصة بالحليب, بركوكس مغربي, Moroccan Berkoukech with Milk]
about: حبات أكبر من الكسكس تُطبخ في الحليب، وتُقدَّم صباح الأعياد والمولد.
course: breakfast
serves: 4
minutes: {prep: 5, cook: 30}
picture: porridge white
steps:
- do: نغلي الماء مع الملح، ونضيف المفتول ونطهوه على نار هادئة 20 دقيقة.
  add: [water 750 ml, salt 0.75 tsp, maftoul 220 g (بركوكش)]
  timer: 20
  skill: [simmer]
  cue: تنتفخ الحبات وتشرب أغلب الماء.
- do: نضيف الحليب واليانسون ونحرّك 10 دقائق.
  add: [milk 650 ml or oat-milk, anise 1 tsp]
  timer: 10
  cue: يثخن الحليب حول الحبات.
- do: نقدمه بالزبدة والعسل.
  add: [butter 30 g optional, honey 3 tbsp]
