title: سلطة سيزر بالدجاج
aliases: [سيزر, سلطة السيزر, Chicken Caesar Salad]
about: تُنسب إلى الطاهي سيزر كارديني، الذي قدّمها في تيخوانا بالمكسيك.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 20, cook: 18}
picture: salad green
steps:
- do: نحمّص مكعبات الخبز في زيت الزيتون 5 دقائق ونرفعها.
  add: [baguette 120 g or gluten-free-bread, olive-oil 2 tbsp]
  timer: 5
  cue: تقرمش.
- do: نتبّل الدجاج بالملح والفلفل الأسود، ونحمّره في الزيت 6 دقائق لكل وجه ثم نقطعه.
  add: [chicken-breast 400 g (مشطور), salt 0.5 tsp, black-pepper 0.5 tsp, olive-oil 1 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: لا أثر للون الوردي.
- do: نهرس الثوم والأنشوجة، ونخفقهما مع المايونيز وعصير الليمون والخردل.
  add: [garlic 1, anchovy 3 optional, mayonnaise 100 g or vegan-mayonnaise, lemon-juice 2 tbsp, mustard 1 tsp optional]
- do: نقلّب الخس في الصلصة، ونضع فوقه الدجاج والخبز والبارميزان.
  add: [lettuce 1 (قطع كبيرة), parmesan 50 g or vegan-cheese]
  skill: [dress]
