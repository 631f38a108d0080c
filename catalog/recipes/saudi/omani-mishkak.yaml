title: مشاكيك
aliases: [مشكاك, مشاكيك عمانية, Mishkak]
about: أسياخ لحم بصلصة التمر الهندي، تُشوى على شواطئ مسقط وفي ثاني أيام العيد.
course: main
serves: 5
minutes: {prep: 30, cook: 20, wait: 360}
equipment: [شواية فحم]
picture: skewers brown
steps:
- do: نخلط اللحم بالثوم والزنجبيل والبهارات والخل والزيت والملح، ونتركه في الثلاجة 6 ساعات.
  add: [beef-tenderloin 900 g (مكعبات صغيرة), garlic 5, ginger 15 g, cumin 2 tsp, coriander 2 tsp, cinnamon 0.5 tsp, date-vinegar 3 tbsp, vegetable-oil 2 tbsp, salt 2 tsp]
  wait: 360
  skill: [marinate]
- do: نغلي التمر الهندي مع الماء والشطة 10 دقائق ونصفيه.
  add: [tamarind 70 g, water 1.5 cup, chili-powder 1 tsp]
  timer: 10
  skill: [reduce]
  cue: يغلف الملعقة.
- do: نشك اللحم في الأعواد ونشويه على جمر قوي 8 دقائق مع التقليب، ثم نغمسه في الصلصة.
  add: [skewer 15]
  timer: 8
  skill: [skewer, grill]
  cue: تتحمر أطرافه.
