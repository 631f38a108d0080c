title: مطبق حلو بالموز
aliases: [مطبق حلو, مطبق موز, Sweet Banana Mutabbaq]
about: يُطلب بعد المطبق المالح في الحجاز، وحشوته موز وبيض وسكر.
course: sweet
serves: 4
minutes: {prep: 35, cook: 25, wait: 120}
equipment: [صاج]
picture: turnovers golden square
steps:
- do: نعجن الدقيق والملح والماء، ونقسمه كرات ندهنها بالزيت ونتركها ساعتين.
  add: [flour 250 g, salt 0.5 tsp, water 155 ml, vegetable-oil 3 tbsp]
  wait: 120
  skill: [knead]
- do: نخفق البيض بالسكر ونضيف الموز.
  add: [egg 2, sugar 4 tbsp, banana 3 (شرائح)]
  skill: [whisk]
- do: نمط كل كرة حتى تشف، ونضع الحشوة ونطويها مربعًا.
  skill: [stretch-dough, seal-pastry]
- do: نحمّره في السمن على نار متوسطة 3 دقائق لكل وجه، ونرشه بالسكر البودرة.
  add: [ghee 3 tbsp or vegetable-oil, powdered-sugar 1 tbsp]
  timer: 3
  skill: [griddle]
  cue: يقرمش ويتماسك البيض.
