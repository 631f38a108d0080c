title: سفة الأرز المفوّر
aliases: [السفة بالروز, Moroccan Rice Seffa]
about: أرز يُنضج على البخار مرات كالكسكس، ويُحلّى على المائدة بالسكر والقرفة.
course: sweet
serves: 5
minutes: {prep: 25, cook: 65, wait: 30}
equipment: [كسكاس]
picture: rice-platter white
steps:
- do: ننقع الأرز في ماء ساخن 30 دقيقة، ثم نصفيه وندهنه بالزيت.
  add: [rice 400 g, water, vegetable-oil 1 tbsp]
  wait: 30
  skill: [soak]
- do: نفوّره في الكسكاس فوق ماء يغلي 25 دقيقة.
  timer: 25
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نفرغه ونسقيه بالماء الساخن والملح حتى يتشربه، ونفوّره 20 دقيقة.
  add: [water 250 ml, salt 0.5 tsp]
  timer: 20
  cue: يلين ظاهر الحبة.
- do: نسقيه بالحليب الساخن ونضيف الزبيب، ونفوّره 20 دقيقة.
  add: [milk 200 ml or water, raisin 80 g]
  timer: 20
  cue: تطرى الحبة حتى قلبها.
- do: نخلطه بالزبدة ونكوّمه، ونزينه بالسكر البودرة والقرفة.
  add: [butter 50 g or coconut-oil, powdered-sugar 4 tbsp, cinnamon 2 tsp]
