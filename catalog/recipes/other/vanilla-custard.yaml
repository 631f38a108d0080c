title: كاسترد بالفانيليا
aliases: [كاسترد, كستر, كاسترد منزلي, Vanilla Custard]
about: كاسترد بلا مسحوق جاهز، لونه من صفار البيض.
course: sweet
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 10, wait: 120}
picture: pudding yellow
steps:
- do: نخفق الصفار والسكر والنشا، ونضيف الحليب البارد تدريجيًا.
  add: [egg-yolk 3, sugar 70 g, cornstarch 30 g, milk 600 ml or coconut-milk]
- do: نحرّكه على نار دون المتوسطة 10 دقائق، ثم نضيف الفانيليا.
  add: [vanilla 1 tsp]
  timer: 10
  skill: [custard]
  cue: يثخن وتظهر أول الفقاعات.
- do: نصبه في كؤوس ونبرّده ساعتين.
  wait: 120
