title: تمرية نابلسية
aliases: [تمرية, طمرية, Tamriyeh]
about: مربعات عجين رقيق محشوة بحلاوة السميد، ولا تمر فيها رغم اسمها.
course: sweet
serves: 8
minutes: {prep: 50, cook: 25, wait: 120}
picture: fried-sweet golden square
steps:
- do: نطهو السميد والسكر في الماء مع التحريك 8 دقائق، ثم نضيف ماء الزهر ونمدّه في صينية.
  group: للحشوة
  add: [semolina 130 g, sugar 130 g, water 3 cup, orange-blossom-water 1 tbsp]
  timer: 8
  skill: [simmer]
  cue: يثخن ويبتعد عن القدر.
- do: نعجن الدقيق والملح بالماء ونقسمه كرات ندهنها بالزيت، ونتركها مع الحشوة ساعتين.
  group: للعجين
  add: [flour 300 g, salt 0.5 tsp, water 180 ml, vegetable-oil 3 tbsp]
  wait: 120
  skill: [knead]
- do: نمطّ كل كرة حتى تشفّ ونقطعها، ونطوي كل قطعة حول مربع من الحشوة.
  skill: [stretch-dough]
- do: نقليها على دفعات في زيت حرارته 180 درجة 3 دقائق، ونرشّها بالسكر البودرة.
  add: [vegetable-oil, powdered-sugar 40 g]
  timer: 3
  skill: [deep-fry]
  cue: تتقرمش وتصفرّ.
