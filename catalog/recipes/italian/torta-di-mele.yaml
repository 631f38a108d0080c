title: كيكة التفاح الإيطالية
aliases: [تورتا دي ميلي, Torta di Mele]
about: كعكة بيتية تفاحها أكثر من عجينها.
course: sweet
serves: 8
minutes: {prep: 20, cook: 50}
equipment: [فرن, قالب 24 سم]
picture: cake golden
steps:
- do: نقشر التفاح، ونقطع نصفه مكعبات ونصفه شرائح، ونرشه بعصير الليمون.
  add: [apple 700 g, lemon-juice 2 tbsp]
  skill: [chop]
- do: نخفق البيض والسكر، ونضيف الزبدة والحليب ثم الدقيق والبيكنج باودر، ثم المكعبات.
  add: [egg 3, sugar 160 g, butter 100 g or sunflower-oil 80 ml (مذابة), milk 100 ml or oat-milk, flour 250 g or gluten-free-flour, baking-powder 3 tsp or gluten-free-baking-powder]
  skill: [mix-batter]
- do: نصبه في قالب مدهون بالزيت ونصفّ الشرائح فوقه، ونرش السكر والقرفة.
  add: [sunflower-oil 2 tsp, sugar 1 tbsp, cinnamon 0.5 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 180 درجة 50 دقيقة.
  timer: 50
  skill: [bake]
  cue: يخرج العود نظيفًا.
