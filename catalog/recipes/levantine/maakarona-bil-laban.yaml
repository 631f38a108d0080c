title: معكرونة باللبن
aliases: [معكرونة بلبن وثوم, Pasta with Garlic Yogurt]
about: غداء صيفي سريع في لبنان وسوريا، لا يُطبخ لبنه.
course: main
serves: 4
minutes: {prep: 10, cook: 15}
picture: short-pasta white
steps:
- do: نسلق المعكرونة في ماء مغلي مع الملح 11 دقيقة ونصفيها.
  add: [pasta 400 g or gluten-free-pasta, water, salt 2 tsp]
  timer: 11
  skill: [boil-pasta]
  cue: تطرى.
- do: نخفق الزبادي بالثوم والنعناع المجفف والملح، ونقلّب فيه المعكرونة بعد أن تفتر.
  add: [yogurt 750 g or soy-yogurt, garlic 2 (مهروس), dried-mint 1 tbsp, salt 0.75 tsp]
  skill: [whisk]
- do: نحمّر الصنوبر في الزبدة دقيقتين ونسكبه فوقها.
  add: [pine-nut 30 g optional, butter 25 g or olive-oil]
  timer: 2
  skill: [toast]
  cue: يصير ذهبيًا.
