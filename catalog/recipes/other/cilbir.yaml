title: تشلبر
aliases: [بيض بالزبادي التركي, جلبر, Cilbir]
about: بيض مسلوق بلا قشر على زبادي بالثوم، عرفته موائد السلاطين العثمانيين.
course: breakfast
serves: 2
minutes: {prep: 10, cook: 10}
picture: eggs white
steps:
- do: نخفق الزبادي بالثوم والملح ونوزعه في صحنين.
  add: [greek-yogurt 300 g, garlic 1, salt 0.5 tsp]
- do: نُزلق البيض في ماء يكاد يغلي فيه الخل، ونتركه 4 دقائق ثم نضعه على الزبادي.
  add: [egg 4, vinegar 1 tbsp]
  timer: 4
  skill: [poach]
  cue: يتماسك البياض، وللحامل والطفل ننتظر تماسك الصفار.
- do: نسخّن الزبدة مع الفلفل الحلبي دقيقة ونصبها فوقه مع الشبت.
  add: [butter 30 g or olive-oil, aleppo-pepper 1 tsp, dill 0.25]
  timer: 1
  cue: ترغي وتحمرّ.
