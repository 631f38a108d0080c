title: المروزية المغربية
aliases: [مروزية, Mrouzia]
about: طبق عيد الأضحى في فاس والرباط، كان عسله وتوابله الكثيرة يحفظان اللحم قبل زمن الثلاجات.
course: main
labels: [classic, eid, guests]
serves: 6
minutes: {prep: 20, cook: 175, wait: 480}
picture: tagine dark
steps:
- do: ندلك اللحم برأس الحانوت وبقية البهارات والملح، ونتركه في الثلاجة 8 ساعات.
  add: [lamb-neck 1.5 kg (قطع بالعظم), ras-el-hanout 1.5 tbsp, ground-ginger 1 tsp, saffron pinch, black-pepper 0.5 tsp, salt 1.5 tsp]
  wait: 480
  skill: [marinate]
- do: نحمّر اللحم مع البصل في الزيت والسمن على نار متوسطة 15 دقيقة.
  add: [onion 2 (مبشور), vegetable-oil 3 tbsp, smen 1 tbsp or olive-oil]
  timer: 15
  skill: [brown]
  cue: يسمرّ اللحم دون أن تحترق التوابل.
- do: نضيف الماء، ونغطي القدر بإحكام ونطهو على نار هادئة جدًا 130 دقيقة.
  add: [water 800 ml]
  timer: 130
  skill: [braise]
  cue: ينفصل اللحم عن العظم.
- do: نضيف الزبيب والعسل والقرفة، ونطهو دون غطاء 30 دقيقة ونحن نسقي اللحم بمرقه.
  add: [raisin 250 g (مغسول), honey 120 g, cinnamon 1 tsp]
  timer: 30
  skill: [reduce]
  cue: يصير المرق داكنًا في قوام الشراب.
- do: نقدم المروزية ساخنة وعليها اللوز.
  add: [almond 100 g optional (مقشر ومحمص)]
