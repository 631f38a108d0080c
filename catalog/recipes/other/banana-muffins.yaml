title: مافن الموز
aliases: [مافن بالموز, كب كيك الموز, مافن بدون غلوتين وبيض, مافن بدون جلوتين, Gluten-Free Eggless Banana Muffins]
about: مافن لعلبة المدرسة، يجمعه الموز المنقّط. يُجمَّد ما يفيض منه.
course: sweet
labels: [kids]
serves: 12
minutes: {prep: 15, cook: 23, wait: 30}
equipment: [فرن, صينية كب كيك]
picture: cake brown dome
steps:
- do: نحمّي الفرن على 180 درجة، ونوزّع القوالب الورقية في الصينية.
  add: [paper-case 12]
- do: نهرس الموز بالشوكة، ونخفقه مع السكر والزيت والحليب والخل.
  add: [banana 360 g (ناضج جدًا وموزون بعد التقشير), sugar 110 g, vegetable-oil 80 ml, milk 60 ml or rice-milk or water, apple-vinegar 2 tsp]
  skill: [mash]
- do: ننخل فوقه الدقيق والبيكنج باودر والبيكربونات والقرفة والملح ونقلّب، ثم نضيف الزبيب.
  add: [gluten-free-flour 240 g (خلطة فيها صمغ الزانثان), gluten-free-baking-powder 2 tsp, baking-soda 0.5 tsp, cinnamon 1 tsp, salt 0.25 tsp, raisin 60 g optional]
  skill: [mix-batter]
- do: نقسم الخليط على القوالب، ونخبزه على 180 درجة 23 دقيقة.
  timer: 23
  skill: [bake]
  cue: تتشقق القمم وترتد تحت الإصبع.
- do: نبرّد المافن على شبك 30 دقيقة، فالورق يلتصق به وهو دافئ.
  wait: 30
