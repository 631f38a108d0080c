title: كبة روبيان خليجية
aliases: [چبة ربيان, كباب روبيان بحريني, Chebeh Rubyan]
about: كرات من الروبيان المطحون تُحشى بالبصل واللومي وتُطهى في مرق التمر الهندي.
course: main
serves: 4
minutes: {prep: 55, cook: 55, wait: 30}
equipment: [مفرمة]
picture: meatballs red ball
steps:
- do: نفرم الروبيان مع الكزبرة الخضراء، ونعجنه بدقيق الأرز والكركم والملح، ونبرّده 30 دقيقة.
  group: للعجينة
  add: [shrimp 600 g (مقشر), cilantro 0.5, rice-flour 100 g, turmeric 0.5 tsp, salt 1 tsp]
  wait: 30
  skill: [blend]
- do: نشوّح البصل في الزيت مع البهارات واللومي 10 دقائق، ونرفع ثلثيه للحشو.
  group: للحشو
  add: [onion 3 (مفروم), vegetable-oil 3 tbsp, gulf-spice 2 tsp, ground-dried-lime 2 tsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف إلى الباقي الطماطم والتمر الهندي والسكر والملح والماء، ونغلي 15 دقيقة.
  group: للمرق
  add: [tomato 2 (مبشورة), tamarind 40 g (منقوع ومصفى), sugar 2 tsp, salt 0.75 tsp, water 3 cup]
  timer: 15
  skill: [simmer]
  cue: يتجانس المرق.
- do: نجوّف كرات من العجينة بيد مبللة حتى يرق جدارها، ونحشوها ونغلقها.
  skill: [shape-kibbeh]
- do: نسقطها في المرق ونطهوها مغطاة على نار هادئة 28 دقيقة.
  timer: 28
  skill: [simmer]
  cue: تنتفخ وتتماسك.
