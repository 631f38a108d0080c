title: سمك بالنارجيل
aliases: [مرق سمك بالنارجيل, سمك ظفاري بجوز الهند, Omani Coconut Fish]
about: مرق سمك بحليب النارجيل الذي تنمو أشجاره في سهل صلالة.
course: main
serves: 4
minutes: {prep: 15, cook: 28}
picture: curry yellow
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر.
- do: نضيف الثوم والزنجبيل والفلفل الحار والطماطم والبهارات ونقلب 5 دقائق.
  add: [garlic 4, ginger 15 g, green-chili 2, tomato 1 (مفرومة), turmeric 1 tsp, cumin 1 tsp]
  timer: 5
  skill: [saute]
  cue: تذوب الطماطم.
- do: نضيف حليب جوز الهند والماء واللومي والملح ونغلي برفق 6 دقائق.
  add: [coconut-milk 400 ml, water 0.5 cup, dried-lime 1, salt 1.5 tsp]
  timer: 6
  skill: [simmer]
  cue: يتجانس المرق.
- do: نضيف السمك ونطهو على نار هادئة 10 دقائق.
  add: [kingfish 700 g]
  timer: 10
  skill: [simmer]
  cue: يتفتت بالشوكة.
