title: كيكة التمر
aliases: [كيكة تمر سعودية, كيك التمر بالهيل, Saudi Date Cake]
about: كيكة رطبة تُصنع من تمر الموسم الماضي وتُقدَّم مع القهوة.
course: sweet
labels: [classic]
serves: 10
minutes: {prep: 15, cook: 35, wait: 15}
equipment: [فرن]
picture: cake brown square
steps:
- do: ننقع التمر مع البيكربونات في الماء المغلي 15 دقيقة ثم نهرسه.
  add: [date 280 g (منزوع النوى), baking-soda 1 tsp, water 1 cup]
  wait: 15
  skill: [soak, mash]
- do: نخفق البيض والسكر والزيت، ونضيف التمر ثم الدقيق والبيكنج باودر والهيل والقرفة.
  add: [egg 3, brown-sugar 90 g, vegetable-oil 140 ml, flour 230 g or gluten-free-flour, baking-powder 1.5 tsp or gluten-free-baking-powder, ground-cardamom 1 tsp, cinnamon 1 tsp]
  skill: [mix-batter]
- do: نصب الخليط في صينية مدهونة بالزيت، ونخبزه في فرن مسخَّن إلى 175 درجة 35 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 35
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: ندهن وجه الكيكة بالدبس وننثر السمسم.
  add: [date-molasses 3 tbsp, sesame 1 tbsp optional]
