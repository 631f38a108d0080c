title: فول بالسجق
aliases: [طاسة فول بالسجق, Ful with Sausage]
about: من أطباق مطاعم السحور، يأخذ فيه الفول دهن السجق وبهاره.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 22}
picture: beans red
steps:
- do: نحمّر السجق مع البصل في الزيت 10 دقائق.
  add: [sujuk 200 g (حلقات), onion 1 (مفروم), vegetable-oil 1 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر وهو ناضج من الداخل.
- do: نضيف الطماطم والفلفل الحار ونقلّب 5 دقائق.
  add: [tomato 2 (مفرومة), green-chili 1 (مفروم)]
  timer: 5
  cue: تذوب الطماطم.
- do: نضيف الفول والكمون والملح، ونهرسه قليلًا ونتركه 6 دقائق.
  add: [cooked-fava-bean 500 g, cumin 1 tsp, salt 0.25 tsp]
  timer: 6
  skill: [mash]
  cue: يغلي ويثخن.
