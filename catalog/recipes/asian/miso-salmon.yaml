title: سلمون بالميسو
aliases: [سالمون ياباني مشوي, Miso Salmon]
about: نقع السمك في الميسو حيلة حفظ يابانية قديمة بقيت لطعمها.
course: main
serves: 4
minutes: {prep: 8, cook: 12, wait: 60}
equipment: [فرن]
picture: fillet orange
steps:
- do: نمزج الميسو والسكر والماء، وندهن به السلمون ونبرّده ساعة.
  add: [miso 3 tbsp, sugar 1.5 tbsp, water 1 tbsp, salmon 600 g (شرائح)]
  wait: 60
  skill: [marinate]
- do: نمسح التتبيلة الزائدة كي لا تحترق، ونضعه في صينية مدهونة بالزيت.
  add: [vegetable-oil 1 tsp]
- do: نشويه في فرن محمّى على 210 درجات 12 دقيقة.
  timer: 12
  skill: [roast]
  cue: تتحمر أطرافه ويتفتت بالشوكة.
