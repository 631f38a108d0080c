title: صبور بالخردل البنغالي
aliases: [شورشي إليش, سمك هيلسا بالخردل, Shorshe Ilish]
about: سمك موسم الأمطار في البنغال، يُطهى دون قلي في معجون الخردل اللاذع.
course: main
serves: 4
minutes: {prep: 15, cook: 16, wait: 20}
equipment: [خلاط]
picture: curry yellow
steps:
- do: ننقع بذور الخردل في الماء 20 دقيقة، ثم نطحنها بمائها مع نصف الفلفل الأخضر ونصف الملح طحنًا قصيرًا كي لا تشتد مرارتها.
  add: [mustard-seed 3 tbsp, water 0.5 cup, green-chili 6, salt 1.25 tsp]
  wait: 20
  skill: [soak, blend]
- do: نفرك السمك بالكركم وباقي الملح.
  add: [hilsa 600 g (شرائح), turmeric 1 tsp]
- do: نسخّن معظم زيت الخردل مع حبة البركة، ونضيف المعجون والماء ونغلي 3 دقائق.
  add: [mustard-oil 4 tbsp, nigella 0.5 tsp, water 0.75 cup]
  timer: 3
  cue: تتجانس الصلصة.
- do: نضيف السمك وباقي الفلفل ونغطي على نار هادئة 12 دقيقة، ثم نسقيه باقي الزيت، وننتبه لحسكه الدقيق عند الأكل.
  timer: 12
  skill: [simmer]
  cue: يصير معتمًا حتى العظم.
