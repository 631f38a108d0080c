title: كيكة الموز
aliases: [خبز الموز, بنانا بريد, Banana Bread]
about: أطيب ما تكون بالموز الذي اسودّ قشره.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 15, cook: 55, wait: 20}
equipment: [فرن, قالب مستطيل]
picture: cake brown finger
steps:
- do: نهرس الموز ونخلطه بالزبدة والسكر والبيض.
  add: [banana 3 (ناضج جدًا), butter 90 g (مذابة) or vegetable-oil 80 ml, brown-sugar 130 g, egg 2]
  skill: [mash]
- do: نقلّب فيه الدقيق والبيكربونات والقرفة والملح والجوز.
  add: [flour 220 g or gluten-free-flour, baking-soda 1 tsp, cinnamon 1 tsp, salt 0.25 tsp, walnut 60 g optional]
- do: ندهن القالب بالزيت ونصب فيه الخليط، ونخبزه في فرن مسخّن على 175 درجة 55 دقيقة.
  add: [vegetable-oil 1 tsp]
  timer: 55
  skill: [bake]
  cue: يتشقق وجهه ويخرج العود نظيفًا.
- do: نتركه 20 دقيقة قبل تقطيعه.
  wait: 20
