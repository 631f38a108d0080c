title: بيف ستروجانوف
aliases: [ستروغانوف, لحم بالكريمة والمشروم, Beef Stroganoff]
about: شرائح لحم بالكريمة الحامضة تحمل اسم أسرة روسية نبيلة.
course: main
serves: 4
minutes: {prep: 15, cook: 22}
picture: stew cream
steps:
- do: نحمّر اللحم على دفعتين في الزيت على نار عالية دقيقتين ونرفعه.
  add: [beef-tenderloin 550 g (أصابع), vegetable-oil 2 tbsp]
  timer: 2
  skill: [sear]
  cue: يتحمر سطحه.
- do: نشوّح البصل والفطر في الزبدة 8 دقائق.
  add: [onion 1 (شرائح), mushroom 300 g (شرائح), butter 30 g or vegetable-oil]
  timer: 8
  cue: يصيران ذهبيين.
- do: نرش الدقيق، ونضيف المرق والخردل والملح والفلفل الأسود ونحرّك 5 دقائق.
  add: [flour 1.5 tbsp or rice-flour, meat-stock 350 ml, mustard 2 tsp optional, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 5
  cue: تثخن الصلصة.
- do: نضيف الكريمة الحامضة واللحم ونسخّنه دقيقتين.
  add: [sour-cream 160 g or oat-cream]
  timer: 2
  cue: يسخن دون أن يغلي.
