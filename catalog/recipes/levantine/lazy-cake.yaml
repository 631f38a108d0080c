title: ليزي كيك لبناني
aliases: [ليزي كيك, سوكسيه, Lebanese Lazy Cake]
about: حلوى أعياد الميلاد في بيوت لبنان وسوريا، بسكويت وكاكاو بلا فرن.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 15, cook: 5, wait: 240}
picture: cake dark disc
steps:
- do: نكسّر البسكويت قطعًا صغيرة باليد.
  add: [tea-biscuit 300 g or gluten-free-biscuit]
- do: نحرّك الزبدة والسكر والكاكاو والحليب على نار هادئة 5 دقائق.
  add: [butter 120 g or vegan-butter, sugar 110 g, cocoa 50 g, milk 170 ml or oat-milk or rice-milk]
  timer: 5
  skill: [melt]
  cue: تصير صلصة لامعة.
- do: نقلّب فيها البسكويت، ونلفه في النايلون أسطوانة مشدودة.
  add: [cling-film]
- do: نبرّده 4 ساعات ثم نقطّعه شرائح.
  wait: 240
  skill: [set]
