title: بصارة فلسطينية بالملوخية
aliases: [بيصارة بالملوخية, Palestinian Bisara]
about: فول مجروش يُطبخ مع الملوخية، ويُسكب في صحون ليؤكل باردًا.
course: main
serves: 5
minutes: {prep: 15, cook: 75, wait: 480}
equipment: [خلاط]
picture: dip green
steps:
- do: ننقع الفول في الماء 8 ساعات ونصفيه.
  add: [split-fava-bean 300 g, water]
  wait: 480
  skill: [soak]
- do: نغليه في ماء جديد وننزع الرغوة، ونطهوه نصف مغطى على نار هادئة 55 دقيقة ثم نطحنه.
  add: [water 1.5 l]
  timer: 55
  skill: [boil, blend]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الملوخية والكزبرة المطحونة والملح، ونحرّك على نار هادئة 15 دقيقة.
  add: [molokhia 250 g (مفرومة), coriander 2 tsp, salt 1.75 tsp]
  timer: 15
  skill: [simmer]
  cue: تثخن.
- do: نحمّر الثوم والفلفل الحار في زيت الزيتون دقيقتين ونقلبهما فيها، ونقدّمها مع الليمون.
  add: [garlic 7 (مهروس), green-chili 1, olive-oil 5 tbsp, lemon 1]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
