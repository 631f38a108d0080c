title: ليزي كيك مصري بالسوداني
aliases: [سلامي الشوكولاتة, كيكة البسكويت الباردة, Egyptian Lazy Cake]
about: حلوى أعياد الميلاد في البيوت، بسكويت الشاي مكسّرًا في الكاكاو بلا فرن.
course: sweet
serves: 8
minutes: {prep: 15, cook: 5, wait: 240}
picture: cake dark disc
steps:
- do: نكسّر البسكويت قطعًا ونخلطه بالفول السوداني.
  add: [tea-biscuit 300 g or gluten-free-biscuit, peanut 60 g optional]
- do: نقلّب الزبدة والحليب والسكر والكاكاو على نار هادئة 5 دقائق.
  add: [butter 100 g or vegan-butter, milk 170 ml or coconut-milk, sugar 110 g, cocoa 45 g]
  timer: 5
  skill: [melt]
  cue: تصير صلصة لامعة.
- do: نخلطها بالبسكويت، ونلفه أسطوانة مشدودة في ورق الزبدة.
  add: [baking-paper 1]
- do: نبرّده 4 ساعات ثم نقطّعه حلقات.
  wait: 240
  skill: [set]
