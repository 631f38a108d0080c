title: برغل بالكوسا
aliases: [برغل بكوسا, Burghul bi Kousa]
about: طبخة صيفية من ريف سوريا بزيت الزيتون والكزبرة.
course: main
serves: 4
minutes: {prep: 12, cook: 32}
picture: rice-bowl green
steps:
- do: نذبّل البصل في زيت الزيتون 5 دقائق.
  add: [onion 1 (مفروم), olive-oil 5 tbsp]
  timer: 5
  skill: [saute]
  cue: يشفّ.
- do: نضيف الكوسا مكعبات والثوم ونقلّب 8 دقائق.
  add: [zucchini 600 g, garlic 3 (مهروس)]
  timer: 8
  skill: [chop]
  cue: تتورد أطرافها.
- do: نضيف البرغل والماء والملح والفلفل الأسود، ونطهو مغطى على نار هادئة 18 دقيقة.
  add: [bulgur 280 g, water 2.25 cup, salt 1.5 tsp, black-pepper 0.5 tsp]
  timer: 18
  skill: [simmer]
  cue: يجف الماء.
- do: نقلّبه بالكزبرة.
  add: [cilantro 0.5 (مفرومة)]
