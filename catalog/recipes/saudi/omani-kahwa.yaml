title: قهوة عمانية
aliases: [كهوة عمانية, قهوة بماء الورد, Omani Kahwa]
about: أغمق من القهوة السعودية، وتُطيَّب بماء ورد الجبل الأخضر.
course: drink
serves: 6
minutes: {prep: 5, cook: 10, wait: 5}
equipment: [دلة]
picture: hot-drink brown
steps:
- do: نغلي الماء والبن على نار هادئة 8 دقائق.
  add: [water 750 ml, coffee 3 tbsp (وسط التحميص)]
  timer: 8
  skill: [simmer]
  cue: تهبط الرغوة.
- do: نضيف الهيل ونغلي دقيقتين.
  add: [ground-cardamom 2 tsp]
  timer: 2
  skill: [simmer]
  cue: تفوح رائحته.
- do: نتركها تركد 5 دقائق، ونصبها في الدلة على ماء الورد والزعفران، ونقدمها مع التمر.
  add: [rose-water 1 tbsp, saffron pinch, date 12 optional]
  wait: 5
