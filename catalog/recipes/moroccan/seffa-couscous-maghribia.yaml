title: سفة الكسكس المغربية
aliases: [سفة بالقرفة واللوز, Moroccan Sweet Couscous Seffa]
about: تُقدَّم في الولائم بعد اللحم وقبل الفاكهة، هرمًا مخططًا بالقرفة.
course: sweet
serves: 6
minutes: {prep: 30, cook: 50}
equipment: [كسكاس]
picture: couscous cream
steps:
- do: نفرك الكسكس بالزيت والماء، ونفوّره فوق ماء يغلي 20 دقيقة.
  add: [couscous 500 g (رقيق), vegetable-oil 1 tbsp, water 180 ml]
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار منه.
- do: نرشه بالماء والملح ونفككه، ونفوّره 15 دقيقة.
  add: [water 250 ml, salt 0.5 tsp]
  timer: 15
  cue: تنتفخ الحبات.
- do: نرشه بالماء وماء الزهر ونضيف الزبيب، ونفوّره 15 دقيقة.
  add: [water 100 ml, orange-blossom-water 2 tbsp, golden-raisin 100 g]
  timer: 15
  cue: يصير خفيفًا طريًا.
- do: نفركه بالزبدة ونكوّمه هرمًا، ونخططه بالسكر البودرة والقرفة واللوز.
  add: [butter 70 g or vegan-butter, powdered-sugar 5 tbsp, cinnamon 2 tsp, almond 100 g optional (محمص مجروش)]
