title: دقوس
aliases: [دقوس كويتي, دقوس طماط, Daqoos]
about: صلصة طماطم بالثوم تُصب ساخنة على المجبوس.
course: sauce
labels: [classic]
serves: 6
minutes: {prep: 8, cook: 17}
equipment: [خلاط]
picture: sauce red
steps:
- do: نخلط الطماطم في الخلاط حتى تنعم.
  add: [tomato 5]
  skill: [blend]
- do: نقلّب الثوم والفلفل الحار في الزيت دقيقة.
  add: [garlic 5 (مهروس), green-chili 1, vegetable-oil 1 tbsp]
  timer: 1
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيف الطماطم ومعجونها والبهارات والملح، ونطهو على نار هادئة 15 دقيقة.
  add: [tomato-paste 1 tbsp, gulf-spice 0.5 tsp, salt 0.75 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن قليلًا.
