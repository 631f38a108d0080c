title: كيش بالفطر والجبن
aliases: [كيش, كيش بالمشروم, كيش بالجبنة, كيش فرنسي, لاكيش, تارت مالح, طورطة مالحة, Quiche]
about: فطيرة فرنسية مفتوحة، قاعدتها هشة وحشوتها من البيض والكريمة. تُقدم دافئة للفطور أو مع سلطة للعشاء.
course: main
labels: [guests]
serves: 6
minutes: {prep: 30, cook: 70, wait: 60}
equipment: [فرن, شوبك, قالب تارت عميق 24 سم, أثقال للخبز]
picture: tart golden
steps:
- do: نفرك الزبدة في الدقيق والملح بأطراف الأصابع حتى تصير كالرمل، ونلمّها بالماء دون عجن، ونبرّدها مغطاة 45 دقيقة.
  group: للعجين
  add: [flour 210 g, butter 105 g or vegan-butter (مكعبات باردة), salt 0.5 tsp, water 50 ml (مثلج)]
  wait: 45
  skill: [rub-in]
- do: نفرد العجين بسمك 3 مم، ونلبسه القالب حتى أعلى حافته، ونخز قاعه وخزًا خفيفًا بالشوكة.
  skill: [roll-dough]
- do: نغطيه بورق الزبدة وأثقال الخبز، وندخله فرنًا مسخّنًا على 190 درجة 17 دقيقة.
  add: [baking-paper 1]
  timer: 17
  skill: [blind-bake]
  cue: تثبت الحافة.
- do: نرفع الورق والأثقال، ونعيده إلى الفرن 8 دقائق.
  timer: 8
  cue: يجف القاع وتشقرّ الحافة.
- do: نشوّح البصل والفطر في زيت الزيتون على نار فوق المتوسطة 10 دقائق، ونتركهما يفتران.
  group: للحشوة
  add: [onion 1 (شرائح), mushroom 250 g (شرائح), olive-oil 1 tbsp]
  timer: 10
  skill: [saute]
  cue: تجف المقلاة ويتحمر الفطر.
- do: نخفق البيض مع كريمة الطبخ والحليب والملح والفلفل الأسود وجوزة الطيب.
  add: [egg 3, cooking-cream 200 ml or soy-cream, milk 80 ml or soy-milk, salt 0.5 tsp, black-pepper 0.25 tsp, nutmeg pinch]
  skill: [whisk]
- do: نوزع الفطر وجبن الإمنتال والديك الرومي المدخن على القاعدة، ونصب الخليط إلى ما دون الحافة، ونخبزها على 180 درجة 35 دقيقة.
  add: [emmental 120 g or cheddar or vegan-cheese (مبشور), smoked-turkey 80 g optional (مكعبات)]
  timer: 35
  skill: [bake]
  cue: يتماسك الوسط ويبلغ 71 درجة، وتخرج منه السكين نظيفة.
- do: نتركها في القالب 15 دقيقة، ثم نخرجها ونقطعها مثلثات.
  wait: 15
