title: لوبيا بالصلصة المصرية
aliases: [لوبيا بعين سوداء, لوبيا قرديحي, Egyptian Black-Eyed Peas]
about: لوبيا جافة تُسبّك بالطماطم والثوم، وتُطبخ بلا لحم في أيام الصيام القبطي.
course: main
serves: 4
minutes: {prep: 10, cook: 70, wait: 240}
picture: beans red
steps:
- do: ننقع اللوبيا 4 ساعات ثم نصفيها.
  add: [black-eyed-pea 350 g]
  wait: 240
  skill: [soak]
- do: نغليها في ماء وفير 30 دقيقة ونصفيها.
  timer: 30
  skill: [boil]
  cue: تلين دون أن تتفتح.
- do: نشوّح البصل والثوم في الزيت 7 دقائق.
  add: [onion 1 (مفروم), garlic 5 (مهروس), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الطماطم والماء واللوبيا والفلفل الحار والملح والكمون، ونتركها على نار هادئة 30 دقيقة.
  add: [passata 2 cup, water 2 cup, green-chili 1, salt 1.5 tsp, cumin 1 tsp]
  timer: 30
  skill: [simmer]
  cue: تُهرس الحبة بسهولة وتثخن الصلصة.
