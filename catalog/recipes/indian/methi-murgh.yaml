title: دجاج بالحلبة الخضراء
aliases: [ميثي مورغ, دجاج ميثي, Methi Chicken]
about: يُطبخ في موسم الحلبة الطازجة، ويلطّف الزبادي مرارتها الخفيفة.
course: main
serves: 4
minutes: {prep: 20, cook: 45, wait: 30}
picture: curry green
steps:
- do: نتبّل الدجاج بالزبادي ومعجون الزنجبيل والثوم والكركم والملح، ونبرّده 30 دقيقة.
  add: [chicken-pieces 900 g, yogurt 180 g or coconut-yogurt, ginger-garlic-paste 2 tbsp, turmeric 0.5 tsp, salt 1.75 tsp]
  wait: 30
  skill: [marinate]
- do: نشوّح البصل والفلفل الأخضر في الزيت على نار متوسطة 10 دقائق.
  add: [onion 2 (شرائح), green-chili 3, vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الحلبة الخضراء والبهارات ونقلّب 4 دقائق.
  add: [fresh-fenugreek 120 g (أوراق مفرومة), coriander 2 tsp, garam-masala 1 tsp]
  timer: 4
  cue: تذبل الأوراق ويجف ماؤها.
- do: نضيف الدجاج بتتبيلته والماء ونقلّب حتى يغلي، ثم نغطي على نار هادئة 30 دقيقة.
  add: [water 0.5 cup]
  timer: 30
  skill: [simmer]
  cue: يكاد الدجاج ينفصل عن العظم.
