title: بيض وطماط
aliases: [بيض طماط, شكشوكة خليجية, بيض بالطماطم, Gulf Eggs and Tomato]
about: ريوق البحرين والكويت، طماطم مسبّكة بالبهار يُقلَّب فيها البيض.
course: breakfast
labels: [classic]
serves: 3
minutes: {prep: 5, cook: 13}
picture: eggs red threads
steps:
- do: نطهو الطماطم والثوم في الزيت على نار متوسطة 9 دقائق.
  add: [tomato 4 (مقشرة ومفرومة), garlic 1, vegetable-oil 3 tbsp]
  timer: 9
  skill: [reduce]
  cue: يجف ماؤها.
- do: نضيف البهارات والملح والبيض، ونقلب 4 دقائق.
  add: [gulf-spice 0.5 tsp, salt 0.75 tsp, egg 6]
  timer: 4
  skill: [scramble]
  cue: يتماسك البيض.
