title: شوربة يايلا
aliases: [شوربة الزبادي التركية, يايلا, Yayla Soup]
about: حساء زبادي وأرز، واسمه يعني مراعي الصيف الجبلية.
course: soup
serves: 4
minutes: {prep: 10, cook: 35}
picture: soup white
steps:
- do: نسلق الأرز في المرق 20 دقيقة.
  add: [short-grain-rice 60 g, chicken-stock 1.25 l or water]
  timer: 20
  cue: يلين جدًا.
- do: نخفق الزبادي والصفار والدقيق، ونخففه بمغرفة من المرق الساخن.
  add: [yogurt 400 g, egg-yolk 1 optional, flour 2 tbsp or cornstarch 1 tbsp]
- do: نصبه في القدر ونحرّك 12 دقيقة على نار هادئة، ثم نملّحه.
  add: [salt 1.25 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي بهدوء ويثخن.
- do: نسخّن النعناع في الزبدة دقيقة ونصبه على الوجه.
  add: [dried-mint 1 tbsp, butter 30 g or olive-oil]
  timer: 1
  cue: ترغي الزبدة.
