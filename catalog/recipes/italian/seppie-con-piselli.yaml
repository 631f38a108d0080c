title: حبار بالبازلاء
aliases: [سبيط بالبسلة, Seppie con Piselli]
about: يخنة ربيعية على ساحل الأدرياتيكي، حين يلتقي موسم الحبار بموسم البازلاء.
course: main
serves: 4
minutes: {prep: 10, cook: 55}
picture: stew green
steps:
- do: نشوّح البصل والحبار في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), squid 750 g (منظف ومقطع), olive-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يجف ماء الحبار.
- do: نضيف الطماطم المصفاة والماء، ونغطي على نار هادئة 30 دقيقة.
  add: [passata 200 g, water 200 ml]
  timer: 30
  skill: [stew]
  cue: يبدأ الحبار يطرى.
- do: نضيف البازلاء والملح ونطهو 15 دقيقة، ثم نرش البقدونس.
  add: [green-pea 400 g, salt 0.75 tsp, parsley 2 tbsp]
  timer: 15
  cue: تنضج البازلاء ويثخن المرق.
