title: رايتا الخيار
aliases: [رايتة, روب هندي للبرياني, Cucumber Raita]
about: زبادي بارد بالكمون المحمّص، يُقدّم بجانب البرياني ليخفف حرارته.
course: salad
serves: 4
minutes: {prep: 10, cook: 2}
picture: dip white
steps:
- do: نحمّص الكمون في مقلاة جافة دقيقتين ثم ندقه.
  add: [cumin-seed 1 tsp]
  timer: 2
  skill: [toast, pound]
  cue: يغمق وتفوح رائحته.
- do: نبشر الخيار ونعصره قليلًا.
  add: [cucumber 2]
  skill: [grate]
- do: نخفق الزبادي مع الملح الأسود، ونخلطه بالخيار والنعناع والكمون، ونرش الفلفل الكشميري.
  add: [yogurt 400 g or coconut-yogurt, black-salt 0.5 tsp, mint 8 g (مفروم), kashmiri-chili pinch]
