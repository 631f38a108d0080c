title: التقلية المغربية
aliases: [الدوارة, الكرشة المغربية, Tkalia]
about: غداء أول أيام الأضحى في بيوت كثيرة، من الكرشة والرئة في مرق الثوم والكمون.
course: main
labels: [eid]
serves: 6
minutes: {prep: 40, cook: 175}
picture: stew red
steps:
- do: نكشط الكرشة ونغسلها بالخل، ونسلقها مع الفشة في ماء وفير 15 دقيقة، ثم نصفيهما ونقطعهما قطعًا صغيرة.
  add: [tripe 1 kg, vinegar 4 tbsp, lung 300 g, water]
  timer: 15
  skill: [blanch]
  cue: تنكمش الكرشة وتتماسك.
- do: نقلّب القطع مع البصل والثوم والزيت والبهارات والملح على نار متوسطة 10 دقائق.
  add: [onion 2 (مفروم), garlic 8, olive-oil 4 tbsp, paprika 1 tbsp, cumin 1 tbsp, ground-ginger 1 tsp, turmeric 1 tsp, salt 1.5 tsp]
  timer: 10
  skill: [saute]
  cue: تفوح رائحة التوابل.
- do: نضيف الطماطم والكزبرة الخضراء والماء، ونطهو تحت الغطاء على نار هادئة 135 دقيقة.
  add: [tomato 2 (مبشورة), cilantro 1 (مفرومة), water 1.2 l]
  timer: 135
  skill: [stew]
  cue: تطرى الكرشة تمامًا.
- do: نضيف الليمون المخلل والزيتون، ونغلي دون غطاء 15 دقيقة.
  add: [preserved-lemon 1, green-olive 80 g]
  timer: 15
  cue: يثخن المرق.
