title: أرضي شوكي باللحمة
aliases: [أنكنار محشي, خرشوف باللحم والصنوبر, Ardi Shawki]
about: قلوب خرشوف تُملأ باللحم والصنوبر وتُخبز في مرق ليموني خفيف.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
equipment: [فرن]
picture: stuffed green disc
steps:
- do: نحمّر اللحم والبصل مع الصنوبر والبهارات والملح 10 دقائق.
  add: [minced-lamb 350 g, onion 1 (مفروم), pine-nut 30 g optional, seven-spice 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نقلّب قلوب الخرشوف في زيت الزيتون 5 دقائق، ثم نصفّها في صينية ونكوّم اللحم فوقها.
  add: [artichoke 10 (قلوب منظفة), olive-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: تتورد قليلًا.
- do: نذيب النشا والملح في المرق البارد وعصير الليمون ونصبّه حولها.
  add: [cornstarch 1 tbsp, salt 0.5 tsp, meat-stock 2 cup or water, lemon-juice 3 tbsp]
- do: نغطيها بورق الألمنيوم ونخبزها في فرن مسخَّن إلى 190 درجة 30 دقيقة.
  add: [foil]
  timer: 30
  skill: [bake]
  cue: تدخلها السكين بسهولة.
