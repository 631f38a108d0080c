title: عدس بجبة
aliases: [عدس أبو جبة, عدس إسناوي, Egyptian Brown Lentil Stew]
about: الجبة هي القشرة، وهذا طبيخ العدس الكامل الذي اشتهرت بزراعته إسنا.
course: main
serves: 4
minutes: {prep: 10, cook: 55}
picture: beans brown
steps:
- do: ننقّي العدس ونغسله، ونسلقه في الماء مغطى على نار متوسطة 25 دقيقة.
  add: [brown-lentil 1.5 cup, water 5 cup]
  timer: 25
  skill: [boil]
  cue: يلين.
- do: نحمّر البصل في الزيت، ونلحق به الثوم والفلفل الحار والطماطم، ونطبخها 14 دقيقة.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp, garlic 5 (مهروس), green-chili 1, tomato 2 (مبشورة)]
  timer: 14
  skill: [saute]
  cue: تتسبك التقلية.
- do: نصبها على العدس مع الكمون والملح، ونتركه 15 دقيقة ثم نعصر الليمون.
  add: [cumin 2 tsp, salt 1.5 tsp, lemon 1]
  timer: 15
  skill: [simmer]
  cue: يثخن المرق.
