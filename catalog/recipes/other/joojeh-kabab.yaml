title: جوجه كباب
aliases: [جوجة كباب, دجاج مشوي بالزعفران, Joojeh Kabab]
about: دجاج النزهات الإيرانية، أصفر من الزعفران وطري من البصل والليمون.
course: main
serves: 4
minutes: {prep: 20, cook: 15, wait: 360}
equipment: [شواية, أسياخ]
picture: skewers yellow
steps:
- do: نطحن الزعفران ونذيبه في الماء الساخن.
  add: [saffron 0.25 tsp, water 3 tbsp]
- do: نخلطه بالدجاج والبصل والزبادي وعصير الليمون والزيت والملح، ونبرّده 6 ساعات.
  add: [chicken-breast 800 g (مكعبات كبيرة), onion 1 (شرائح), yogurt 100 g optional, lemon-juice 3 tbsp, olive-oil 3 tbsp, salt 1.5 tsp]
  wait: 360
  skill: [marinate]
- do: نشكّه في الأسياخ دون البصل، ونشويه مع الطماطم 13 دقيقة مع التقليب.
  add: [tomato 4]
  timer: 13
  skill: [skewer, grill]
  cue: تتحمر أطرافه ويبلغ 74 درجة.
