title: أقراص الزعتر الأخضر
aliases: [فطاير زعتر فلاحي, مطبق زعتر, Palestinian Zaatar Bread]
about: خبز الربيع في فلسطين، يُطوى طبقات على ورق الزعتر وزيت الزيتون.
course: bread
serves: 6
minutes: {prep: 45, cook: 22, wait: 75}
equipment: [فرن]
picture: flatbread green square
steps:
- do: نعجن الدقيق والخميرة والملح بالماء الدافئ، ونتركها تختمر ساعة.
  add: [flour 500 g, yeast 1.5 tsp, salt 1.25 tsp, water 330 ml]
  wait: 60
  skill: [knead, proof]
- do: نخلط أوراق الزعتر الطازج بالبصل الأخضر والسماق والملح وبعض زيت الزيتون.
  add: [fresh-thyme 120 g (عريض الورق), green-onion 4 (مفروم), sumac 1 tbsp, salt 0.5 tsp, olive-oil 150 ml]
- do: نقسم العجينة كرات، ونمطّ كل كرة ببقية الزيت حتى ترق جدًا. ننثر عليها من الحشوة ونطوي جانبيها إلى الوسط، ثم ننثر ثانية ونطوي الطرفين لتصير مربعًا.
  skill: [stretch-dough]
- do: نريح المربعات 15 دقيقة، ثم نبسطها بالكف.
  wait: 15
- do: نخبزها في فرن مسخَّن إلى 230 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تتقرمش وتتحمر.
