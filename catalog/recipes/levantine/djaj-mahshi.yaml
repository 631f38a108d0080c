title: دجاج محشي بالأرز والصنوبر
aliases: [جاج محشي, فروج محشي, Levantine Stuffed Chicken]
about: دجاجة الأعياد في بيوت الشام، تُحشى بأرز اللحم والقرفة وتُخاط.
course: main
labels: [guests]
serves: 5
minutes: {prep: 35, cook: 125, wait: 10}
equipment: [فرن]
picture: roast golden
steps:
- do: نحمّر اللحم والصنوبر في السمن 8 دقائق.
  group: للحشوة
  add: [minced-lamb 200 g, pine-nut 40 g optional, ghee 2 tbsp or olive-oil]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الأرز المغسول والبهارات والملح والماء، ونطهو مغطى على نار هادئة 12 دقيقة.
  add: [short-grain-rice 200 g, allspice 1 tsp, cinnamon 0.5 tsp, salt 0.75 tsp, water 300 ml]
  timer: 12
  skill: [absorb-rice]
  cue: يتشرب الأرز الماء.
- do: نفرك الدجاجة بزيت الزيتون وعصير الليمون والبهارات والملح، ونحشوها بنحو نصف الحشوة دون كبس ونخيط فتحتها، ونحفظ الباقي في الثلاجة.
  group: للدجاج
  add: [chicken 1.7 kg, olive-oil 2 tbsp, lemon-juice 2 tbsp, seven-spice 2 tsp, salt 1.5 tsp, twine]
  skill: [stuff-whole]
- do: نضعها في صينية مع الماء ونغطيها بورق الألمنيوم، ونخبزها في فرن مسخَّن إلى 190 درجة 75 دقيقة.
  add: [water 1 cup, foil]
  timer: 75
  skill: [roast]
  cue: يلين مفصل الفخذ.
- do: نكشفها ونسقيها من عصارتها ونتابع 30 دقيقة.
  timer: 30
  cue: تحمرّ ويبلغ الفخذ وقلب الحشوة 74 درجة.
- do: في الأثناء نرطّب بقية الحشوة بمغرفة من عصارة الصينية، ونطهوها مغطاة على نار هادئة 10 دقائق.
  timer: 10
  cue: ينضج الأرز ويسخن حتى قلبه.
- do: نريحها 10 دقائق، ثم ننزع الخيط ونقدّمها فوق بقية الحشوة.
  wait: 10
