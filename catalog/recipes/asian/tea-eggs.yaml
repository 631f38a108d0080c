title: بيض الشاي الصيني
aliases: [بيض رخامي, Chinese Tea Eggs]
about: يتسرب النقيع من شقوق القشرة فيرسم على البيض عروقًا كالرخام.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 20, wait: 720}
picture: eggs brown oval
steps:
- do: نسلق البيض 9 دقائق ونبرّده بالماء.
  add: [egg 8]
  timer: 9
  skill: [boil-eggs]
  cue: تدور البيضة بثبات على الطاولة.
- do: نغلي الماء مع الشاي وصلصة الصويا والبهارات والسكر 10 دقائق.
  add: [water 600 ml, tea 2, soy-sauce 4 tbsp or coconut-aminos, star-anise 2, cinnamon-stick 1, sugar 2 tsp]
  timer: 10
  skill: [infuse]
  cue: يصير النقيع داكنًا.
- do: نشقق القشر بظهر ملعقة دون نزعه، ونغمر البيض في النقيع في الثلاجة 12 ساعة ثم نقشره.
  wait: 720
