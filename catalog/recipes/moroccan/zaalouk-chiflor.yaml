title: زعلوك الشيفلور
aliases: [قرنبيط مشرمل, Cauliflower Zaalouk]
about: زعلوك الشتاء حين يغيب الباذنجان، يُهرس قرنبيطه خشنًا مع الليمون المخلل.
course: salad
serves: 4
minutes: {prep: 10, cook: 27}
picture: dip orange
steps:
- do: نبخّر القرنبيط 15 دقيقة.
  add: [cauliflower 700 g (زهرات)]
  timer: 15
  skill: [steam]
  cue: تلين سيقانه.
- do: نقلّبه مع الطماطم وزيت الزيتون والثوم والبهارات والملح 12 دقيقة، ونهرسه خشنًا بالشوكة.
  add: [tomato 2 (مبشورة), olive-oil 4 tbsp, garlic 3, paprika 2 tsp, cumin 1 tsp, salt 0.5 tsp]
  timer: 12
  skill: [mash]
  cue: يجف ماء الطماطم.
- do: نضيف الكزبرة الخضراء والليمون المخلل.
  add: [cilantro 0.25 (مفرومة), preserved-lemon 0.5 (مفروم)]
