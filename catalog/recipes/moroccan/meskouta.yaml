title: المسكوتة بالبرتقال
aliases: [مسكوتة مغربية, كيكة الليمون المغربية, مسكوطة, Meskouta]
about: كيكة العصر المغربية، تُخبز بالزيت في قالب مثقوب الوسط.
course: sweet
labels: [classic]
serves: 8
minutes: {prep: 15, cook: 40, wait: 15}
equipment: [فرن, قالب كيك]
picture: cake golden ring
steps:
- do: نخفق البيض والسكر حتى يفتح اللون، ونضيف الزيت وعصير البرتقال وبشر البرتقال.
  add: [egg 4, sugar 200 g, vegetable-oil 120 ml, orange-juice 150 ml, orange-zest 1 tbsp]
  skill: [whisk]
- do: نضيف الدقيق والبيكنج باودر والملح، ونخلط حتى يتجانس فقط.
  add: [flour 280 g, baking-powder 1 tbsp, salt pinch]
  skill: [mix-batter]
- do: نصبه في قالب مدهون بالزيت، ونخبزه في فرن مسخَّن إلى 175 درجة 40 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 40
  skill: [bake]
  cue: يخرج العود من وسطه نظيفًا.
- do: نتركه 15 دقيقة ثم نقلبه.
  wait: 15
