title: مناقيش زعتر
aliases: [منقوشة زعتر, مناقيش, مناييش, Zaatar Manakish]
about: فطور أفران الحي في بلاد الشام، رغيف طري يُنقش بالأصابع ويُدهن بالزعتر والزيت.
course: breakfast
labels: [classic, kids]
serves: 6
minutes: {prep: 30, cook: 21, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread green disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء الدافئ وزيت الزيتون حتى تصير العجينة ملساء.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, sugar 2 tsp, salt 1.5 tsp, water 310 ml, olive-oil 2 tbsp]
  skill: [knead]
- do: نغطيها ونتركها تختمر ساعة، ونسخّن الفرن بصينيته إلى 250 درجة.
  wait: 60
  skill: [proof]
- do: نخلط الزعتر بزيت الزيتون.
  group: للوجه
  add: [zaatar 70 g, olive-oil 120 ml]
- do: نفرد العجينة أقراصًا رقيقة وننقشها بأطراف الأصابع، ثم ندهنها بالخليط.
  skill: [roll-dough]
- do: نخبزها على الصينية الساخنة دفعات، كل دفعة 7 دقائق.
  timer: 7
  skill: [bake]
  cue: تتورد الحواف ويبقى الوسط طريًا.
