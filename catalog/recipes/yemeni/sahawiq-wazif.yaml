title: سحاوق وزف
aliases: [وزف, زحاوق وزف, Wazif Sahawiq]
about: الوزف سمك صغير مجفف بالشمس، يُسحق مع البسباس ويُؤكل مع العصيد في تعز.
course: sauce
serves: 4
minutes: {prep: 15, cook: 5}
picture: sauce brown
steps:
- do: ننقّي السمك من الشوائب، ونحمّصه في مقلاة جافة على نار متوسطة 5 دقائق.
  add: [dried-fish 50 g (وزف)]
  timer: 5
  skill: [toast]
  cue: يقرمش وتفوح رائحته.
- do: ندقه ناعمًا مع الثوم والكمون والفلفل الحار.
  add: [garlic 3, cumin 1 tsp, green-chili 2]
  skill: [pound]
- do: نخلطه بالطماطم والكزبرة الخضراء، ونذوقه قبل إضافة الملح.
  add: [tomato 3 (مبشورة), cilantro 0.25, salt]
