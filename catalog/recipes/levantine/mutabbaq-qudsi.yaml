title: مطبق مقدسي
aliases: [مطبق بالجبنة الحلوة, مطبق زلاطيمو, Jerusalem Mutabbaq]
about: حلوى البلدة القديمة في القدس، عجينة تُمط حتى تشفّ وتُطوى على الجبن.
course: sweet
serves: 6
minutes: {prep: 50, cook: 15, wait: 240}
equipment: [فرن]
picture: layered-pastry golden square
steps:
- do: نقطّع الجبن شرائح رقيقة وننقعه في ماء بارد في الثلاجة 4 ساعات، ونبدّل الماء كل ساعة. نذوقه ونطيل النقع إن بقي مالحًا، ونعدّ العجينة في الأثناء.
  add: [akkawi 350 g, water]
  wait: 240
- do: نعجن الدقيق والملح بالماء حتى تصير العجينة مطاطة جدًا.
  add: [bread-flour 350 g, salt 0.5 tsp, water 210 ml]
  skill: [knead]
- do: نقسمها كرات وندهنها بالزيت، ونريحها مغطاة ساعتين.
  add: [vegetable-oil 3 tbsp]
  wait: 120
- do: نمطّ كل كرة على رخامة مدهونة حتى نرى ما تحتها، ونرشّها بالسمن.
  add: [ghee 120 g]
  skill: [stretch-dough]
- do: نطوي طرفيها ونضع الجبن معصورًا مفتتًا في الوسط، ثم نكمل طيّها مربعًا.
- do: نخبزها في فرن مسخَّن إلى 240 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تنتفخ وتتحمر.
- do: نسقيها بالقطر ونرشّها بالسكر البودرة.
  add: [sugar-syrup 0.75 cup, powdered-sugar 2 tbsp]
