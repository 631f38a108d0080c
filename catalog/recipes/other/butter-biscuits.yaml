title: بسكويت الزبدة
aliases: [بسكويت سادة, بسكويت عادي, بسكوت بالزبدة, بسكويت الشاي المنزلي, Butter Biscuits]
about: بسكويت هش بلا بيض ولا قطّاعات، يُشكّل باليد ويُضغط بالشوكة.
course: sweet
labels: [classic, kids]
serves: 8
minutes: {prep: 20, cook: 15, wait: 35}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نقلّب الزبدة والسكر البودرة والفانيليا بملعقة حتى تمتزج.
  add: [butter 150 g or vegan-butter (لينة غير ذائبة), powdered-sugar 75 g, vanilla 1 tsp (سائلة)]
- do: نضيف الدقيق والملح والحليب، ونجمعها باليد بلا عجن.
  add: [flour 230 g, salt pinch, milk 1 tbsp or water]
  cue: تصير عجينة لينة لا تلتصق.
- do: نكوّرها بحجم حبة الجوز ونصفّها متباعدة في صينية كبيرة، ونضغط كل كرة بشوكة إلى سمك 1 سم.
  skill: [shape-balls]
- do: نضع الصينية في الثلاجة 20 دقيقة، ونسخّن الفرن على 175 درجة.
  wait: 20
- do: نخبزها على الرف الأوسط على 175 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: تذهّب الحواف والقاع ويبقى الوجه فاتحًا.
- do: نتركها في الصينية 15 دقيقة حتى تتماسك، ونحفظها بعد أن تبرد في علبة محكمة.
  wait: 15
