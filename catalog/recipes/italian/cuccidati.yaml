title: كوتشيداتي بالتين
aliases: [معمول التين الصقلي, Cuccidati]
about: كعك أعياد صقلية، حشوته تين مجفف ومكسرات وعسل.
course: sweet
serves: 12
minutes: {prep: 50, cook: 20, wait: 60}
equipment: [فرن, مفرمة]
picture: biscuits golden finger
steps:
- do: نفرك الدقيق والسكر والبيكنج باودر بالزبدة، ونجمعه بالبيض والحليب، ونبرّده ساعة.
  group: للعجين
  add: [flour 400 g, sugar 100 g, baking-powder 1.5 tsp, butter 130 g or vegan-butter, egg 1, milk 70 ml or water]
  wait: 60
  skill: [rub-in]
- do: نفرم التين والزبيب والجوز مع العسل وعصير البرتقال والقرفة حتى تصير معجونًا.
  group: للحشوة
  add: [dried-fig 300 g (طري), raisin 70 g, walnut 80 g optional, honey 3 tbsp, orange-juice 50 ml, cinnamon 1 tsp]
  skill: [blend]
- do: نفرد العجين شرائط عرضها 9 سم، ونلفها على حبل من الحشوة، ونقطعها بطول 4 سم.
  skill: [roll-dough, stuff]
- do: نخبزها في فرن مسخّن مسبقًا على 180 درجة 20 دقيقة، ونرشها بسكر البودرة.
  add: [powdered-sugar 2 tbsp]
  timer: 20
  skill: [bake]
  cue: يتحمر أسفلها.
