title: العدس على الطريقة المغربية
aliases: [لعدس, عدس بمطيشة, Moroccan Stewed Lentils]
about: عدس يبقى حبًا في صلصة الطماطم، يُقدَّم وحده أو بجانب السمك المقلي.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 53}
picture: beans brown
steps:
- do: نشوّح البصل والثوم في زيت الزيتون على نار متوسطة 5 دقائق.
  add: [onion 1 (مفروم), garlic 4, olive-oil 4 tbsp]
  timer: 5
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والبهارات ونقلّب 3 دقائق.
  add: [tomato 3 (مبشورة), paprika 2 tsp, cumin 2 tsp, ground-ginger 1 tsp, turmeric 0.5 tsp]
  timer: 3
  cue: تغلي الطماطم.
- do: نضيف العدس والماء، ونغطي على نار هادئة 35 دقيقة.
  add: [brown-lentil 350 g (مغسول), water 1.1 l]
  timer: 35
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الملح والكزبرة الخضراء والفلفل الحار، ونطهو دون غطاء 10 دقائق.
  add: [salt 1.5 tsp, cilantro 0.5 (مفرومة), green-chili 1 optional]
  timer: 10
  cue: يثخن المرق.
