title: فول إسكندراني
aliases: [فول بالخلطة, فول محوج, Alexandrian Ful]
about: فول محوّج بالطحينة تعلوه خضرة مفرومة وفلفل حار.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 10}
picture: beans brown
steps:
- do: نشوّح البصل والثوم والفلفل الحار في الزيت 4 دقائق.
  add: [onion 1 (مفروم), garlic 2 (مهروس), green-chili 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 4
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الفول بقليل من مائه والكمون والكزبرة والملح، ونهرس نصفه ونتركه 6 دقائق.
  add: [cooked-fava-bean 600 g, cumin 1 tsp, coriander 0.5 tsp, salt 0.5 tsp]
  timer: 6
  skill: [mash]
  cue: يغلي ويثخن.
- do: نرفعه عن النار ونقلّب فيه الطحينة وعصير الليمون.
  add: [tahini 2 tbsp optional, lemon-juice 2 tbsp]
- do: نغطيه بالطماطم والفلفل الرومي المفرومين.
  add: [tomato 2, green-bell-pepper 1]
