title: بسكويت النشادر
aliases: [بسكوت العيد, بسكويت نشادر مصري, Egyptian Ammonia Biscuits]
about: بسكويت العيد المضلع الذي يخرج من ماكينة اللحم، والنشادر سر هشاشته.
course: sweet
labels: [classic, eid]
serves: 12
minutes: {prep: 40, cook: 20, wait: 60}
equipment: [فرن, خفاقة, ماكينة بسكويت أو كيس حلواني]
picture: biscuits golden finger
steps:
- do: نخفق السمن والسكر البودرة حتى يخف، ثم نضيف البيض والفانيليا.
  add: [ghee 160 g or vegan-butter 190 g, powdered-sugar 170 g, egg 2, vanilla 1 tsp]
  skill: [cream-butter]
- do: نذيب النشادر في الحليب، ونضيفه مع الدقيق والبيكنج باودر، ونريح العجين مغطى ساعة.
  add: [baking-ammonia 1 tsp, milk 60 ml or water, flour 500 g, baking-powder 1 tsp]
  wait: 60
- do: نمرره من الماكينة شرائط مضلعة ونقطّعها أصابع.
  skill: [shape-dough]
- do: نخبزه في فرن مسخّن مسبقًا على 190 درجة 16 دقيقة مع تهوية المطبخ، ونبرّده مكشوفًا حتى تزول الرائحة.
  timer: 16
  skill: [bake]
  cue: يصير ذهبيًا جافًا حتى وسطه.
