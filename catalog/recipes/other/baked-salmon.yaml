title: سلمون بالفرن بالليمون
aliases: [سلمون مشوي, سالمون بالثوم والشبت, Baked Salmon]
about: سمك دسم تكفيه دقائق في فرن حار، ويجف إن زادت.
course: main
labels: [classic]
serves: 4
minutes: {prep: 10, cook: 14}
equipment: [فرن]
picture: fillet pink
steps:
- do: نخلط زيت الزيتون والثوم وعصير الليمون والشبت والملح والفلفل الأسود.
  add: [olive-oil 2 tbsp, garlic 2, lemon-juice 2 tbsp, dill 0.25, salt 1 tsp, black-pepper 0.25 tsp]
- do: نضع السلمون على جلده في صينية وندهنه بالخليط.
  add: [salmon 700 g]
- do: نخبزه في فرن مسخّن على 200 درجة 14 دقيقة.
  timer: 14
  skill: [roast]
  cue: تنفصل طبقاته بالشوكة.
