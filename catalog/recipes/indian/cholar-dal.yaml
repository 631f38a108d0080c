title: تشولار دال
aliases: [دال الحمص البنغالي, شانا دال, Cholar Dal]
about: دال الأعياد في البنغال، حمص مجروش مائل إلى الحلاوة بقطع جوز الهند.
course: main
serves: 4
minutes: {prep: 10, cook: 65, wait: 120}
picture: curry yellow
steps:
- do: ننقع الحمص المجروش ساعتين ونصفيه.
  add: [chana-dal 250 g]
  wait: 120
  skill: [soak]
- do: نسلقه في الماء مع الكركم بغطاء موارب على نار هادئة 50 دقيقة.
  add: [water 1.1 l, turmeric 0.5 tsp]
  timer: 50
  skill: [simmer]
  cue: تُهرس الحبة بسهولة وتبقى على شكلها.
- do: نحمّر جوز الهند في زيت الخردل، ثم نضيف البهارات الصحيحة والزنجبيل والزبيب، ويستغرق ذلك كله 4 دقائق.
  add: [coconut 50 g (قطع صغيرة), mustard-oil 2 tbsp, cumin-seed 1 tsp, bay-leaf 2, dried-chili 2, cardamom 3, ginger 15 g (مبشور), raisin 2 tbsp]
  timer: 4
  skill: [tasha]
  cue: يصير جوز الهند ذهبيًا.
- do: نصبها على الدال مع السكر والملح ونطهو 8 دقائق.
  add: [sugar 1 tbsp, salt 1.25 tsp]
  timer: 8
  cue: يثخن القوام.
