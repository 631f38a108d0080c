title: شعيرية فيتنامية باللحم والأعشاب
aliases: [بون بو نام بو, Bun Bo Xao]
about: طبق بلا مرق، يلتقي فيه لحم ساخن بشعيرية باردة وأعشاب نيئة.
course: main
serves: 4
minutes: {prep: 25, cook: 8}
picture: noodles white
steps:
- do: نذيب السكر في الماء مع صلصة السمك وعصير الليمون الأخضر.
  add: [sugar 3 tbsp, water 140 ml, fish-sauce 4 tbsp or soy-sauce, lime-juice 3 tbsp]
- do: نسلق شعيرية الأرز 4 دقائق ونشطفها، ونوزعها فوق الخس والخيار والنعناع.
  add: [rice-vermicelli 280 g, lettuce 0.5 (شرائط), cucumber 2 (عيدان), mint 0.5]
  timer: 4
  cue: تلين الشعيرية.
- do: نقلّب اللحم وعشبة الليمون والثوم والبصل والملح في الزيت على نار قوية 4 دقائق.
  add: [beef-steak 450 g (شرائح رقيقة), lemongrass 2 (مفرومة), garlic 4, onion 1 (شرائح), salt 0.25 tsp, vegetable-oil 2 tbsp]
  timer: 4
  skill: [stir-fry]
  cue: تتحمر أطرافه.
- do: نضعه فوق الشعيرية مع الفول السوداني ونسقيه بالصلصة.
  add: [peanut 40 g optional]
