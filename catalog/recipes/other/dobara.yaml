title: دوبارة بسكرية
aliases: [دوبارة, دبارة, Dobara]
about: حمص وفول ساخنان تحت خلطة نيئة حارة، من أكلات بسكرة الشعبية.
course: main
serves: 4
minutes: {prep: 15, cook: 110, wait: 720}
picture: beans red
steps:
- do: ننقع الحمص والفول 12 ساعة ونصفيهما.
  add: [chickpea 250 g, fava-bean 150 g]
  wait: 720
- do: نغليهما في الماء، ثم نغطيهما على نار هادئة 110 دقائق، ونزيد ماء مغليًا إن انكشفت الحبوب.
  add: [water 2 l]
  timer: 110
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نخلط الطماطم والثوم والفلفل والهريسة والكمون والملح وعصير الليمون.
  add: [tomato 3 (مبشورة), garlic 4, green-chili 2, harissa 1 tbsp, cumin 2 tsp, salt 1.5 tsp, lemon-juice 2 tbsp]
- do: نغرف الحبوب مع قليل من مائها، ونضع فوقها الخلطة وزيت الزيتون والبقدونس.
  add: [olive-oil 5 tbsp, parsley 0.25]
