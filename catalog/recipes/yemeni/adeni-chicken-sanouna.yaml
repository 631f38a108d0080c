title: صانونة دجاج عدنية
aliases: [صانونة دجاج, Adeni Chicken Sanouna]
about: مرق دجاج أحمر يظهر فيه أثر الهند على مطبخ عدن، بالزنجبيل والحُمَر.
course: main
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 55}
picture: curry red
steps:
- do: نشوّح البصل في الزيت مع القرفة والهيل 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 3 tbsp, cinnamon-stick 1, cardamom 3]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الدجاج والثوم والزنجبيل والبهارات ونقلب 7 دقائق.
  add: [chicken-pieces 1 kg, garlic 4, ginger 15 g, hawaij 1 tbsp, kashmiri-chili 2 tsp]
  timer: 7
  skill: [brown]
  cue: يتغير لون الدجاج.
- do: نضيف الطماطم والبطاطس والملح والماء، ونطهو مغطى 35 دقيقة.
  add: [tomato 3 (مبشورة), potato 2 (أرباع), salt 2 tsp, water 2.5 cup]
  timer: 35
  skill: [stew]
  cue: ينفصل الدجاج عن العظم.
- do: نضيف التمر الهندي والكزبرة الخضراء ونغلي 4 دقائق.
  add: [tamarind 15 g (منقوع ومصفى), cilantro 0.25]
  timer: 4
  skill: [simmer]
  cue: يطفو الزيت.
