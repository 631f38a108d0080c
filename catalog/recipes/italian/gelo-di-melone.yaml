title: جيلو البطيخ الصقلي
aliases: [مهلبية البطيخ الإيطالية, Gelo di Melone]
about: حلوى صيف باليرمو، عصير بطيخ أحمر يُعقد بالنشا.
course: sweet
serves: 6
minutes: {prep: 15, cook: 10, wait: 300}
equipment: [خلاط]
picture: pudding red dome
steps:
- do: نقطع البطيخ وننزع بذوره، ثم نطحنه ونصفيه.
  add: [watermelon 1.3 kg (بلا قشر)]
  skill: [blend, drain]
- do: نذيب فيه النشا والسكر والقرفة، ونحرك على نار متوسطة 10 دقائق.
  add: [cornstarch 85 g, sugar 90 g, cinnamon pinch]
  timer: 10
  skill: [thicken]
  cue: يغلي ويثخن ويلمع.
- do: نصبه في قوالب مبللة، ونبرّده 5 ساعات ثم نقلبه.
  wait: 300
  skill: [set]
