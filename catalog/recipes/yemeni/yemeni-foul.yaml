title: فول يمني بالمدرة
aliases: [فول يمني, فول مقلى, Yemeni Foul]
about: فول يُهرس في الكشنة ويُقدَّم يغلي في المدرة، وهي المقلى الحجري الصغير.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 18}
equipment: [مقلى حجري]
picture: beans brown
steps:
- do: نشوّح البصل في الزيت على نار عالية 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 4 tbsp]
  timer: 5
  skill: [saute]
  cue: تتحمر أطرافه.
- do: نضيف الثوم والفلفل الحار والطماطم والحوائج والملح ونقلب 5 دقائق.
  add: [garlic 3, green-chili 1, tomato 2 (مفرومة), hawaij 1.5 tsp, salt 0.5 tsp]
  timer: 5
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف الفول والماء ونهرسه، ونغليه 8 دقائق، ثم ننثر الكزبرة الخضراء.
  add: [cooked-fava-bean 600 g, water 0.5 cup, cilantro 2 tbsp]
  timer: 8
  skill: [mash, simmer]
  cue: يثخن ويفور.
