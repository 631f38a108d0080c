title: بيض صيني على البخار
aliases: [كاسترد البيض المالح, Chinese Steamed Egg]
about: بيض وماء دافئ يتماسكان على بخار هادئ بنعومة المهلبية.
course: side
serves: 2
minutes: {prep: 5, cook: 12}
equipment: [قدر بخار]
picture: pudding yellow
steps:
- do: نخفق البيض مع الماء الدافئ والملح، ونصفيه في طبق قليل العمق.
  add: [egg 3, water 250 ml, salt 0.25 tsp]
  skill: [whisk]
- do: نغطيه بصحن ونطهوه على بخار هادئ 12 دقيقة.
  timer: 12
  skill: [steam]
  cue: يهتز وسطه دون أن يسيل.
- do: نسكب عليه صلصة الصويا وزيت السمسم وننثر البصل الأخضر.
  add: [soy-sauce 2 tsp optional, sesame-oil 0.5 tsp optional, green-onion 1]
