title: غوبي منشوريان
aliases: [قرنبيط منشوريان, جوبي منشوريان, Gobi Manchurian]
about: قرنبيط مقرمش في صلصة ثوم وصويا، ابتُكر في الهند رغم اسمه الصيني.
course: side
serves: 4
minutes: {prep: 20, cook: 25}
picture: saute brown
steps:
- do: نسلق القرنبيط 3 دقائق، ونصفيه ونجففه جيدًا.
  add: [cauliflower 600 g (زهرات)]
  timer: 3
  skill: [blanch]
  cue: يلين قليلًا.
- do: نخلط الدقيق والنشا والفلفل الكشميري والملح بالماء، ونغمس فيه الزهرات.
  add: [flour 80 g or rice-flour, cornstarch 50 g, kashmiri-chili 1 tsp, salt 0.5 tsp, water 150 ml]
  skill: [mix-batter]
- do: نقليها في زيت غزير على 180 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية مقرمشة.
- do: نقلّب الثوم والزنجبيل والفلفل الرومي في قليل من الزيت على نار عالية، ثم نضيف صلصة الصويا والكاتشب والصلصة الحارة والماء، ويستغرق ذلك كله 4 دقائق.
  group: للصلصة
  add: [garlic 6 (مفروم), ginger 15 g, green-bell-pepper 1 (مفروم), soy-sauce 2 tbsp or coconut-aminos, ketchup 3 tbsp, hot-sauce 1 tbsp, water 4 tbsp]
  timer: 4
  skill: [stir-fry]
  cue: تثخن الصلصة وتلمع.
- do: نقلّب فيها القرنبيط مع البصل الأخضر ونقدمه فورًا.
  add: [green-onion 3]
