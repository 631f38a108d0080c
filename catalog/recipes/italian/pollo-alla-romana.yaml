title: دجاج روما بالفلفل الرومي
aliases: [دجاج بالفليفلة الإيطالي, Pollo alla Romana]
about: غداء عطلة منتصف أغسطس في روما، حين يكثر الفلفل الحلو.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
picture: stew orange
steps:
- do: نحمّر الدجاج مع الملح في زيت الزيتون على نار متوسطة عالية 10 دقائق ونرفعه.
  add: [chicken-pieces 1.2 kg, salt 1.5 tsp, olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نشوّح الفلفل الرومي والثوم في القدر نفسه 8 دقائق.
  add: [red-bell-pepper 2 (شرائح), yellow-bell-pepper 2 (شرائح), garlic 2]
  timer: 8
  skill: [saute]
  cue: تلين الشرائح.
- do: نعيد الدجاج ونضيف الطماطم والبردقوش، ونغطي على نار هادئة 30 دقيقة.
  add: [canned-tomato 400 g, marjoram 1 tsp]
  timer: 30
  skill: [stew]
  cue: تخرج من الدجاج عصارة صافية.
- do: نكشف القدر ونرفع النار 8 دقائق.
  timer: 8
  skill: [reduce]
  cue: تلتصق الصلصة بالقطع.
