title: وزة محشية بالفريك
aliases: [وز بلدي محشي, إوزة بالفريك, Egyptian Stuffed Goose]
about: طائر المواسم في بيوت الفلاحين، يُسلق طويلًا ثم يُحمّر بدهنه.
course: main
serves: 8
minutes: {prep: 45, cook: 185, wait: 30}
equipment: [فرن, قدر كبيرة, إبرة طبخ]
picture: roast golden
steps:
- do: نغسل الفريك وننقعه 30 دقيقة.
  group: للحشو
  add: [freekeh 2 cup]
  wait: 30
  skill: [soak]
- do: نشوّح البصل في السمن، ونضيف الفريك المصفى والماء والملح والبهارات، ونطبخه 15 دقيقة.
  add: [onion 3 (مفروم), ghee 2 tbsp or vegetable-oil, water 1.5 cup, salt 1.5 tsp, black-pepper 1.5 tsp, allspice 1 tsp]
  timer: 15
  cue: يتشرب الماء.
- do: ننزع الشحم الزائد من الإوزة ونثقب جلدها، ثم نحشوها إلى ثلاثة أرباعها ونخيطها، ونحفظ ما فاض من الحشو في الثلاجة.
  group: للإوزة
  add: [goose 3.5 kg, twine]
  skill: [stuff-whole]
- do: نسلقها في الماء مع البصل والهيل والمستكة والملح مغطاة على نار هادئة 135 دقيقة، ونزيل الرغوة ونقلبها مرة.
  add: [water 4 l, onion 2, cardamom 6, mastic 3, salt 1.5 tbsp]
  timer: 135
  skill: [skim, simmer]
  cue: يلين الفخذ ويبلغ وسط الحشو 74 درجة.
- do: ندهنها من دهن مرقها، ونحمّرها في فرن مسخّن مسبقًا على 220 درجة 25 دقيقة ثم ننزع الخيط.
  timer: 25
  skill: [roast]
  cue: يقرمش الجلد.
- do: في الأثناء نطهو ما فاض من الحشو مع ما يكاد يغمره من المرق، مغطى على نار هادئة 20 دقيقة، ونقدّمه حولها.
  timer: 20
  cue: يلين الفريك ويتشرب المرق.
