title: عدس عدني
aliases: [دال عدني, عدس بالكشنة, Adeni Lentils]
about: عدس أحمر ثخين بكشنة الثوم والكمون، يُؤكل في عدن مع خبز الطاوة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 33}
picture: beans yellow
steps:
- do: نسلق العدس المغسول في الماء مع الكركم على نار هادئة 20 دقيقة.
  add: [red-lentil 250 g, water 3 cup, turmeric 0.5 tsp]
  timer: 20
  skill: [simmer]
  cue: يذوب العدس.
- do: نشوّح البصل والثوم والكمون والفلفل الحار في الزيت 7 دقائق.
  add: [onion 1 (مفروم), garlic 4, cumin-seed 1 tsp, green-chili 1, vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الطماطم والملح والعدس ونطهو 6 دقائق.
  add: [tomato 1 (مبشورة), salt 1 tsp]
  timer: 6
  skill: [simmer]
  cue: يثخن حتى يُغرف بالملعقة دون أن يسيل.
