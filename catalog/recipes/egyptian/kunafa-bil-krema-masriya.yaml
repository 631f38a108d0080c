title: كنافة بالكريمة المصرية
aliases: [كنافة بالمهلبية, كنافة بالقشطة, Egyptian Cream Kunafa]
about: حشوتها مهلبية ثقيلة بالقشطة، وهي في مصر أشيع من حشوة الجبن.
course: sweet
labels: [classic, ramadan]
serves: 10
minutes: {prep: 20, cook: 57, wait: 20}
equipment: [فرن, صينية مستديرة]
picture: tray-sweet orange threads
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  group: للقطر
  add: [sugar 350 g, water 200 ml, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يثخن قليلًا.
- do: نذيب النشا والسكر في الحليب البارد ونقلّبه على النار 7 دقائق، ثم نضيف القشطة.
  group: للكنافة
  add: [cornstarch 50 g, sugar 2 tbsp, milk 550 ml, qishta 170 g]
  timer: 7
  skill: [thicken]
  cue: يغلي ويثقل.
- do: نقطّع الكنافة ونفركها بالسمن المذاب، ونكبس ثلثيها في قاع الصينية وجوانبها، ونصب الحشو ونغطيه بالباقي دون ضغط.
  add: [kunafa 500 g, ghee 190 g]
  skill: [layer]
- do: نخبزها في فرن مسخّن مسبقًا على 195 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: تتحمر الحواف والوجه.
- do: نسقيها بالقطر ونتركها 20 دقيقة قبل قلبها.
  wait: 20
