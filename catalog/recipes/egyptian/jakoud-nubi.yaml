title: جاكود نوبي
aliases: [جاكوت, جاكريد, Nubian Jakoud]
about: إدام نوبي أخضر من الورق المفروك، يُثخَّن بالبامية ويؤكل بخبز الدوكة.
course: main
serves: 4
minutes: {prep: 20, cook: 32}
picture: stew green
steps:
- do: نشوّح البصل في الزيت 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين.
- do: نضيف المرق والبامية والسبانخ والشبت والكزبرة الخضراء والملح، ونغليها 22 دقيقة.
  add: [meat-stock 3 cup or water, okra 150 g (مفرومة), spinach 500 g (مفرومة), dill 1, cilantro 0.5, salt 1.25 tsp]
  timer: 22
  skill: [simmer]
  cue: تلين البامية تمامًا.
- do: نفركها بالمفراك أو بالمضرب حتى تتجانس.
  skill: [mash]
- do: نحمّر الثوم والكزبرة في الزيت دقيقتين ونصبهما عليها.
  add: [garlic 5 (مهروس), coriander 2 tsp, vegetable-oil 1 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
