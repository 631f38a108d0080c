title: فاصوليا توسكانية بالمريمية
aliases: [فاصوليا بيضاء إيطالية, Fagioli all'Uccelletto]
about: سُميت فاصوليا العصفور لأنها تُتبل بما تُتبل به الطيور الصغيرة.
course: side
serves: 4
minutes: {prep: 5, cook: 25}
picture: beans red
steps:
- do: نسخن الثوم والمريمية في زيت الزيتون على نار هادئة 3 دقائق.
  add: [garlic 3 (مدقوق), fresh-sage 8, olive-oil 4 tbsp]
  timer: 3
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف الفاصوليا والطماطم المصفاة والماء والملح والفلفل، ونطهو على نار هادئة 20 دقيقة والقدر نصف مغطى مع تحريك خفيف.
  add: [cooked-white-bean 600 g, passata 250 g, water 100 ml, salt 0.5 tsp, black-pepper 0.25 tsp]
  timer: 20
  skill: [simmer]
  cue: تثخن الصلصة حول الحب.
