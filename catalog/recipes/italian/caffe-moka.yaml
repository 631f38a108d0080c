title: قهوة الموكا بوت
aliases: [إسبريسو منزلي, قهوة إيطالية, Moka Pot Coffee]
about: قهوة البيوت الإيطالية منذ صنع بياليتي إبريقه في الثلاثينيات.
course: drink
serves: 3
minutes: {prep: 3, cook: 5}
equipment: [إبريق موكا]
picture: hot-drink dark
steps:
- do: نملأ قاعدة الإبريق بالماء حتى أسفل الصمام، والمصفاة بالبن دون كبس، ونحكم إغلاقه.
  add: [water 150 ml, coffee 16 g (مطحون للموكا)]
- do: نضعه على نار هادئة 5 دقائق، ونرفعه عند أول قرقرة.
  timer: 5
  cue: تصعد القهوة ويفتح لون آخرها.
- do: نحركها ونصبها مع السكر.
  add: [sugar 3 tsp optional]
