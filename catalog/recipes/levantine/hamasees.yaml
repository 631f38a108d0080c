title: حمصيص بالعدس
aliases: [حمصيص, حميض بالعدس, Hamasees]
about: طبخة شتوية من ساحل غزة، عدس مع ورق الحميض البري.
course: main
serves: 4
minutes: {prep: 15, cook: 45}
picture: stew green
steps:
- do: نسلق العدس في الماء 25 دقيقة.
  add: [brown-lentil 200 g, water 1.1 l]
  timer: 25
  skill: [boil]
  cue: يطرى الحب.
- do: نضيف الحميض مفرومًا والملح ونطهو 10 دقائق.
  add: [sorrel 500 g, salt 1.5 tsp]
  timer: 10
  skill: [chop]
  cue: يذوب الورق.
- do: نذيب الدقيق في الماء البارد ونضيفه، ونحرّك 6 دقائق.
  add: [flour 2 tbsp or cornstarch 1 tbsp, water 0.5 cup]
  timer: 6
  skill: [thicken]
  cue: يثخن القوام.
- do: نقلي الثوم والفلفل الحار والشبت في زيت الزيتون دقيقتين ونسكبها فوقه.
  add: [garlic 5 (مهروس), green-chili 1, dill 0.25 (مفروم), olive-oil 4 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصفرّ الثوم.
