title: كيمتشي الملفوف
aliases: [كيمتشي, كمتشي, مخلل كوري, Kimchi]
about: ملفوف مخمر بالفلفل تصنعه الأسر الكورية جماعةً قبل الشتاء.
course: sauce
serves: 16
minutes: {prep: 40, cook: 3, wait: 1560}
equipment: [مرطبان كبير, خلاط]
picture: pickles red
steps:
- do: نقطع الملفوف الصيني ونبلله ونفركه بالملح، ونتركه ساعتين مع التقليب، ثم نشطفه جيدًا ونصفيه.
  add: [napa-cabbage 1.5 kg, salt 90 g (خشن)]
  wait: 120
- do: نطهو دقيق الأرز والماء والسكر 3 دقائق ونبرّده.
  add: [rice-flour 1 tbsp, water 160 ml, sugar 1 tbsp]
  timer: 3
  cue: يصير هلاميًا.
- do: نطحنه مع الثوم والزنجبيل والبصل وصلصة السمك، ونضيف الفلفل الكوري والفجل الأبيض والبصل الأخضر.
  add: [garlic 10, ginger 15 g, onion 0.5, fish-sauce 4 tbsp or soy-sauce, gochugaru 60 g, daikon 200 g (عيدان), green-onion 5]
  skill: [blend]
- do: نلبس قفازين وندعك به الملفوف، ونكبسه تحت سائله في مرطبان نظيف يبقى ربعه فارغًا، ونتركه في حرارة الغرفة بغطاء غير محكم 24 ساعة، ثم نحفظه في الثلاجة.
  wait: 1440
  skill: [ferment]
  cue: تظهر فقاعات ورائحة حامضة بلا عفن.
