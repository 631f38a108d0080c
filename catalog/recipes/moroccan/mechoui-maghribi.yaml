title: المشوي المغربي
aliases: [مشوي مراكش, كتف مشوي مغربي, Moroccan Mechoui]
about: يُشوى الخروف في مراكش داخل حفرة طينية مغلقة، وهذه طريقته البيتية بكتف مكمور في الفرن.
course: main
labels: [eid, guests]
serves: 6
minutes: {prep: 20, cook: 265, wait: 15}
equipment: [فرن, صينية عميقة]
picture: roast brown
steps:
- do: نخلط الزبدة بالثوم والبهارات والملح، ونشق الكتف شقوقًا عميقة وندهنه بها.
  add: [butter 80 g or olive-oil 60 ml, garlic 4 (مهروس), cumin 2 tsp, coriander 2 tsp, saffron pinch, salt 2 tsp, lamb-shoulder 2.2 kg]
- do: نضعه في الصينية مع الماء، ونغلقها بطبقتين من ورق الألمنيوم إغلاقًا لا يخرج منه بخار.
  add: [water 200 ml, foil 2]
- do: نشويه في فرن مسخَّن إلى 150 درجة 4 ساعات.
  timer: 240
  skill: [sealed-roast]
  cue: ينفصل اللحم عن العظم.
- do: نكشفه ونرفع الحرارة إلى 230 درجة، ونحمّره 25 دقيقة ونحن نسقيه بدهنه.
  timer: 25
  skill: [roast]
  cue: تصير قشرته مقرمشة.
- do: نريحه 15 دقيقة، ونقدمه مع الكمون والملح.
  add: [cumin 1 tbsp, salt]
  wait: 15
