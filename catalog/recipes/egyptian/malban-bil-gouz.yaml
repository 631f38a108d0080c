title: ملبن بعين الجمل
aliases: [ملبن المولد, ملبن مصري, Egyptian Walnut Malban]
about: ملبن علبة المولد المطاطي، معطر بالمستكة وماء الورد.
course: sweet
serves: 12
minutes: {prep: 25, cook: 60, wait: 720}
equipment: [ميزان حرارة للسكر, قالب مربع]
picture: sweet-bites white square
steps:
- do: نغلي السكر والماء وملح الليمون نحو 15 دقيقة.
  add: [sugar 500 g, water 220 ml, citric-acid 0.25 tsp]
  timer: 15
  skill: [sugar-stages]
  cue: يبلغ 115 درجة وتتكور قطرته لينة في الماء.
- do: نذيب النشا في الماء البارد في قدر أخرى، ونخفقه على النار 4 دقائق.
  add: [cornstarch 100 g, water 380 ml]
  timer: 4
  skill: [thicken]
  cue: يصير معجونًا كثيفًا.
- do: نصب عليه القطر بالتدريج مع الخفق، ونطبخه على أهدأ نار 40 دقيقة مع التقليب.
  timer: 40
  cue: يصير شفافًا مطاطًا ويترك قاع القدر.
- do: نضيف المستكة وماء الورد والجوز، ونصبه في قالب مدهون بالزيت، ونتركه 12 ساعة.
  add: [mastic 3 (مدقوقة), rose-water 1 tbsp, walnut 120 g optional, vegetable-oil 2 tsp]
  wait: 720
- do: نقطّعه ونقلّبه في النشا والسكر البودرة.
  add: [cornstarch 40 g, powdered-sugar 40 g]
