title: بامية ماسالا
aliases: [بامية هندية, بيندي مسالا, Bhindi Masala]
about: بامية بلا مرق، تُقلى وحدها أولًا فتزول لزوجتها.
course: side
serves: 4
minutes: {prep: 15, cook: 28}
picture: vegetables green
steps:
- do: نجفف البامية تمامًا ونقطعها، ونقليها في معظم الزيت دون غطاء 12 دقيقة.
  add: [okra 500 g, vegetable-oil 4 tbsp]
  timer: 12
  skill: [pan-fry]
  cue: تختفي خيوطها اللزجة وتتحمّر أطرافها.
- do: نرفعها، ونشوّح الكمون والبصل في باقي الزيت 6 دقائق.
  add: [cumin-seed 1 tsp, onion 2 (شرائح)]
  timer: 6
  skill: [saute]
  cue: يشقرّ البصل.
- do: نضيف الطماطم والبهارات والملح ونطبخ 5 دقائق.
  add: [tomato 2 (مفرومة), coriander 2 tsp, turmeric 0.5 tsp, chili-powder 0.5 tsp, salt 1 tsp]
  timer: 5
  cue: يجف ماء الطماطم.
- do: نعيد البامية مع مسحوق المانجو ونقلّب 4 دقائق.
  add: [amchur 1 tsp]
  timer: 4
  cue: تطرى وتغلّفها البهارات.
