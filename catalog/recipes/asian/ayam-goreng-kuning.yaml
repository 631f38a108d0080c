title: دجاج إندونيسي مقلي بالكركم
aliases: [أيام غورينغ, Ayam Goreng]
about: يُسلق في بهاراته حتى يتشربها، ثم يُقلى سريعًا بلا دقيق.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
picture: roast golden
steps:
- do: ندق الشالوت والثوم والخولنجان والكركم والكزبرة المطحونة والملح.
  add: [shallot 5, garlic 5, galangal 40 g, turmeric 2 tsp, coriander 1 tbsp, salt 2 tsp]
  skill: [pound]
- do: نطهو الدجاج مع المعجون وعشبة الليمون والماء بغطاء موارب على نار هادئة 35 دقيقة ونقلبه مرة، ثم نصفيه ونجففه جيدًا.
  add: [chicken-pieces 1.1 kg, lemongrass 2, water 400 ml]
  timer: 35
  skill: [simmer]
  cue: يقل السائل والدجاج ناضج من الداخل.
- do: نقليه في الزيت على 180 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: يتحمر الجلد.
