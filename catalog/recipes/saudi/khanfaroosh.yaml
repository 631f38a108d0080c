title: خنفروش
aliases: [خنفروش بحريني, Khanfaroosh]
about: أقراص مقلية من دقيق الأرز والبيض والزعفران، بين الكعك والبسكويت.
course: sweet
serves: 6
minutes: {prep: 15, cook: 15, wait: 45}
picture: fried-sweet golden disc
steps:
- do: نخفق البيض والسكر مع الزعفران وماء الورد والهيل.
  add: [egg 3, sugar 110 g, saffron pinch, rose-water 2 tbsp, ground-cardamom 1.5 tsp]
  skill: [whisk]
- do: نضيف دقيق الأرز والدقيق والبيكنج باودر، ونترك الخليط 45 دقيقة.
  add: [rice-flour 130 g, flour 80 g or gluten-free-flour, baking-powder 1 tsp or gluten-free-baking-powder]
  wait: 45
  skill: [mix-batter]
- do: نصب ملاعق منه في الزيت على نار متوسطة، ونقليها دقيقتين لكل وجه.
  add: [vegetable-oil 0.75 cup]
  timer: 2
  skill: [pan-fry]
  cue: تنتفخ وتصير بنية ذهبية.
