title: قلاية بندورة
aliases: [قلاية, حوسة بندورة, Galayet Bandora]
about: طعام مزارعي غور الأردن، طماطم ناضجة تُقلى بزيت الزيتون والفلفل الحار.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 23}
picture: saute red
steps:
- do: نقلّب الثوم والفلفل الحار في زيت الزيتون 3 دقائق.
  add: [garlic 5 (شرائح), green-chili 2, olive-oil 5 tbsp]
  timer: 3
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نقشّر الطماطم ونقطّعها ونضيفها مع الملح.
  add: [tomato 1 kg, salt 1 tsp]
  skill: [chop]
- do: نطهوها مكشوفة على نار متوسطة 20 دقيقة، ونرشّ الفلفل الأسود.
  add: [black-pepper 0.25 tsp]
  timer: 20
  skill: [reduce]
  cue: يجف ماؤها ويظهر الزيت.
