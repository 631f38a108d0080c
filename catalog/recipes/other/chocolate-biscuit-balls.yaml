title: كرات الشوكولاتة بالبسكويت
aliases: [كرات الشوكولاتة, كور الشوكولاتة, كرات البسكويت, حلى سريع, حلى بدون فرن, Chocolate Biscuit Balls]
about: حلى بلا نار يشارك الأطفال في تكويره، ويُقدَّم مع القهوة.
course: sweet
labels: [kids]
serves: 6
minutes: {prep: 20, wait: 30}
picture: sweet-bites dark ball
steps:
- do: نضع البسكويت في كيس وندقّه حتى ينعم، ثم نخلطه في وعاء بالكاكاو.
  add: [tea-biscuit 200 g or gluten-free-biscuit, cocoa 3 tbsp]
  skill: [pound]
- do: نضيف الزبدة ثم الحليب المكثف بالتدريج ونخلط باليد.
  add: [butter 40 g or coconut-oil (لينة), condensed-milk 160 g or condensed-coconut-milk]
  cue: يتماسك الخليط حين نقبض عليه.
- do: نكوّره كرات بحجم اللقمة وندحرجها في جوز الهند.
  add: [desiccated-coconut 40 g or cocoa 2 tbsp]
  skill: [shape-balls]
- do: نضعها في الثلاجة 30 دقيقة قبل التقديم.
  wait: 30
