title: رجلة بالعدس الأصفر
aliases: [رجلة مصرية, رجلة أسواني, Egyptian Purslane Stew]
about: عشبة صيفية حامضة تنبت بين الزروع، تُطبخ في أسوان مع العدس.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
picture: stew green
steps:
- do: نشوّح البصل في الزيت 6 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفرّ.
- do: نضيف الطماطم والعدس والماء، ونطبخها 15 دقيقة.
  add: [tomato 3 (مبشورة), red-lentil 0.5 cup, water 2.5 cup]
  timer: 15
  skill: [simmer]
  cue: يبدأ العدس يتفتح.
- do: نضيف الرجلة والثوم والكزبرة والملح، ونغطيها 18 دقيقة.
  add: [purslane 600 g (مقطّفة ومفرومة), garlic 5 (مهروس), coriander 1 tsp, salt 1.25 tsp]
  timer: 18
  cue: تلين السيقان ويثخن الطبيخ.
