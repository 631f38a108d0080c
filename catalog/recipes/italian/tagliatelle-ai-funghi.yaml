title: تالياتيلي بالفطر
aliases: [باستا بالمشروم والكريمة, مكرونة بالفطر, Tagliatelle ai Funghi]
about: طبق الخريف في جبال الأبينيني حين يُجمع فطر البورتشيني من الغابات.
course: main
serves: 4
minutes: {prep: 15, cook: 25, wait: 20}
picture: long-pasta brown
steps:
- do: ننقع البورتشيني في الماء الساخن 20 دقيقة، ثم نفرمه ونصفي ماءه من الرمل.
  add: [porcini 20 g (مجفف), water 150 ml]
  wait: 20
  skill: [soak]
- do: نحمّر الفطر في زيت الزيتون على نار عالية 8 دقائق، ونضيف الثوم والملح في آخرها.
  add: [mushroom 400 g (شرائح), olive-oil 3 tbsp, garlic 2 (مفروم), salt 0.75 tsp]
  timer: 8
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نضيف البورتشيني وماءه والكريمة ونطهو على نار هادئة 6 دقائق.
  add: [cooking-cream 150 ml or oat-cream]
  timer: 6
  skill: [simmer]
  cue: تغلف الصلصة الملعقة.
- do: نسلق المعكرونة في ماء مغلي مملح 7 دقائق، ونقلّبها في الصلصة مع البقدونس والبارميزان.
  add: [fettuccine 350 g or gluten-free-pasta (أو تالياتيلي), salt, parsley 2 tbsp, parmesan 40 g optional]
  timer: 7
  skill: [boil-pasta]
  cue: تلين الشرائط وتبقى متماسكة.
