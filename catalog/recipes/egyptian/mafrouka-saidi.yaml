title: مفروكة صعيدية
aliases: [مفروكة بالسمن واللبن, Saidi Mafrouka]
about: فطير ساخن يُفرك بالأصابع مع السمن والسكر، ويُسقى بالحليب.
course: sweet
serves: 4
minutes: {prep: 10, cook: 12}
equipment: [فرن]
picture: porridge golden
steps:
- do: نسخّن الفطير في فرن مسخّن مسبقًا على 180 درجة 8 دقائق.
  add: [feteer 400 g]
  timer: 8
  cue: يلين قلبه وتقرمش أطرافه.
- do: نفركه فتاتًا صغيرًا مع السمن والسكر.
  add: [ghee 2 tbsp, sugar 5 tbsp]
  skill: [rub-in]
- do: نسخّن الحليب 4 دقائق ونصبه عليه في الأطباق.
  add: [milk 2 cup]
  timer: 4
  cue: يتصاعد بخاره.
