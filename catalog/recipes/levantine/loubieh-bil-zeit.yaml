title: لوبية بالزيت
aliases: [فاصوليا خضراء بالزيت, لوبيه بزيت, Loubieh bi Zeit]
about: فاصوليا خضراء تذبل في زيت الزيتون مع فصوص الثوم، وتؤكل فاترة.
course: main
serves: 4
minutes: {prep: 20, cook: 55}
picture: vegetables red
steps:
- do: نذبّل البصل وفصوص الثوم في زيت الزيتون 7 دقائق.
  add: [onion 2 (مفروم), garlic 10, olive-oil 6 tbsp]
  timer: 7
  skill: [saute]
  cue: يصفرّ البصل.
- do: نضيف الفاصوليا مقطعة والملح، ونغطيها على نار هادئة 18 دقيقة مع التقليب.
  add: [green-bean 800 g, salt 1.5 tsp]
  timer: 18
  skill: [chop]
  cue: تذبل ويبهت لونها.
- do: نضيف الطماطم ومعجونها والبهار الحلو والماء، ونطهو 30 دقيقة.
  add: [tomato 5 (مفرومة), tomato-paste 1 tbsp, allspice 0.5 tsp, water 0.5 cup]
  timer: 30
  skill: [stew]
  cue: تطرى وتتسبك الصلصة.
