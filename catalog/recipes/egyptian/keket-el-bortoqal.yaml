title: كيكة البرتقال المصرية
aliases: [كيكة البيت بالبرتقال, Egyptian Orange Cake]
about: كيكة شاي العصر في موسم البرتقال البلدي، تُخبز في القالب المفرغ.
course: sweet
labels: [kids]
serves: 10
minutes: {prep: 15, cook: 42, wait: 15}
equipment: [فرن, قالب مفرغ]
picture: cake orange ring
steps:
- do: نخفق البيض والسكر وبشر البرتقال حتى يفتح لونه، ثم نضيف الزيت وعصير البرتقال.
  add: [egg 3, sugar 220 g, orange-zest 1 tbsp, vegetable-oil 150 ml, orange-juice 220 ml]
  skill: [whisk]
- do: ننخل فوقه الدقيق والبيكنج باودر والملح، ونقلّب حتى يختفي الدقيق.
  add: [flour 320 g, baking-powder 1 tbsp, salt pinch]
  skill: [mix-batter]
- do: نصبه في قالب مدهون بالزيت ومرشوش بالدقيق، ونخبزه في فرن مسخّن مسبقًا على 175 درجة 42 دقيقة.
  add: [vegetable-oil 2 tsp, flour 1 tbsp]
  timer: 42
  skill: [bake]
  cue: يخرج العود من وسطه نظيفًا.
- do: نتركه 15 دقيقة ثم نقلبه.
  wait: 15
