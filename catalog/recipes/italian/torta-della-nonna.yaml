title: تورتا ديلا نونا
aliases: [تارت الجدة بالكاسترد والصنوبر, Torta della Nonna]
about: فطيرة توسكانية مغلقة على كاسترد الليمون، ومعنى اسمها كعكة الجدة.
course: sweet
serves: 8
minutes: {prep: 35, cook: 55, wait: 180}
equipment: [فرن, قالب تارت 24 سم]
picture: tart golden
steps:
- do: نخفق الصفار والسكر والنشا وبشر الليمون مع الحليب، ونحرك على نار متوسطة 8 دقائق، ثم نتركه يبرد.
  group: للحشوة
  add: [egg-yolk 4, sugar 130 g, cornstarch 50 g, lemon-zest 2 tsp, milk 550 ml or soy-milk]
  timer: 8
  skill: [custard]
  cue: يثخن وتظهر فقاعة.
- do: نفرك الدقيق بالزبدة والسكر ونجمعه بالبيض، ونبرّده ساعة.
  group: للعجين
  add: [flour 380 g, butter 170 g or vegan-butter (باردة), sugar 130 g, egg 2]
  wait: 60
  skill: [rub-in]
- do: نفرده قرصين، نبطن بأكبرهما القالب ونملؤه، ونغطيه بالآخر ونثقبه وننثر الصنوبر.
  add: [pine-nut 40 g optional]
  skill: [roll-dough]
- do: نخبزها في فرن مسخّن مسبقًا على 175 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: تصير ذهبية.
- do: نبرّدها ساعتين ونرشها بسكر البودرة.
  add: [powdered-sugar 1 tbsp]
  wait: 120
