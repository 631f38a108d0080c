title: عجوة شامية
aliases: [أقراص بالعجوة, معمول الطحين, Ajwa Cookies]
about: ثالثة البرازق والغريبة في علبة النواشف الدمشقية، وعجينتها من الدقيق لا السميد.
course: sweet
serves: 12
minutes: {prep: 55, cook: 17, wait: 30}
equipment: [فرن, قالب معمول]
picture: biscuits golden disc
steps:
- do: نفرك الدقيق والسكر البودرة والبيكنج باودر بالسمن.
  add: [flour 450 g, powdered-sugar 60 g, baking-powder 1 tsp, ghee 200 g or vegan-butter]
  skill: [rub-in]
- do: نجمعها بالحليب ونريحها 30 دقيقة.
  add: [milk 110 ml or water]
  wait: 30
- do: ندعك معجون التمر بالزيت والهيل ونكوّره.
  add: [date-paste 400 g, vegetable-oil 1 tbsp, ground-cardamom 0.5 tsp]
  skill: [shape-balls]
- do: نغلّف كل كرة بطبقة رقيقة من العجين، ونكبسها في قالب مسطح.
  skill: [stuff, mould-pastry]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 17 دقيقة.
  timer: 17
  skill: [bake]
  cue: يتورد نقشها.
