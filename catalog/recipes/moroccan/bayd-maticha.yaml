title: البيض ومطيشة
aliases: [بي إم, أومليت أمازيغي, Moroccan Eggs and Tomato]
about: أكلة الطلبة في المغرب، يختصرون اسمها بحرفين ويأكلونها من المقلاة.
course: breakfast
labels: [classic]
serves: 2
minutes: {prep: 8, cook: 17}
picture: eggs red
steps:
- do: نطهو الطماطم في زيت الزيتون مع الثوم والبهارات والملح على نار متوسطة 12 دقيقة.
  add: [tomato 4 (مبشورة), olive-oil 3 tbsp, garlic 1, cumin 0.75 tsp, paprika 0.5 tsp, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: يجف ماؤها.
- do: نكسر البيض فوقها ونفقأ صفاره، ونغطيه 5 دقائق ثم ننثر الكزبرة الخضراء.
  add: [egg 4, cilantro 0.25 (مفرومة)]
  timer: 5
  cue: يتماسك البيض.
