title: شوربة عدس كويتية
aliases: [شوربة عدس باللومي, Kuwaiti Lentil Soup]
about: تختلف عن غيرها باللومي والطماطم والشعيرية التي تُضاف في آخرها.
course: soup
serves: 5
minutes: {prep: 10, cook: 42}
equipment: [خلاط]
picture: soup orange
steps:
- do: نشوّح البصل والثوم في الزيت 6 دقائق.
  add: [onion 1 (مفروم), garlic 3, vegetable-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف العدس والطماطم والبهارات واللومي والماء ونطهو 28 دقيقة.
  add: [red-lentil 280 g, tomato 2 (مفرومة), gulf-spice 1.5 tsp, turmeric 0.5 tsp, dried-lime 2, water 1.75 l]
  timer: 28
  skill: [simmer]
  cue: يذوب العدس.
- do: نرفع اللومي ونخلط الشوربة، ثم نضيف الشعيرية والملح ونغلي 7 دقائق.
  add: [vermicelli 40 g or rice-vermicelli, salt 2 tsp]
  timer: 7
  skill: [blend, simmer]
  cue: تلين الشعيرية.
- do: نغرفها ونرشّها بالبقدونس والكمون، ونقدّمها مع الليمون.
  add: [parsley 2 tbsp optional (مفروم), cumin 0.5 tsp optional, lemon 1 optional (أرباع)]
