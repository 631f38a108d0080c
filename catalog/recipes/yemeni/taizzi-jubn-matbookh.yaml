title: جبن تعزي مطبوخ
aliases: [جبن بلدي بالطماطم, طبيخ جبن, Taizzi Cheese Skillet]
about: جبن تعز المدخن مطبوخًا بالطماطم والبسباس، وملوحته تغني عن الملح.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 14}
picture: saute red
steps:
- do: نشوّح البصل والثوم في الزيت 4 دقائق.
  add: [onion 1 (مفروم), garlic 2, vegetable-oil 2 tbsp]
  timer: 4
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف الطماطم والفلفل الحار والكمون ونطهو 6 دقائق.
  add: [tomato 3 (مفرومة), green-chili 2, cumin 0.5 tsp]
  timer: 6
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف الجبن ونقلب برفق 4 دقائق، وننثر الكزبرة الخضراء.
  add: [taizzi-cheese 250 g or halloumi (مكعبات), cilantro 2 tbsp]
  timer: 4
  skill: [simmer]
  cue: يلين دون أن يذوب.
