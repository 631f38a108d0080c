title: عصير تفاح
aliases: [عصير التفاح الطازج, عصير تفاح بالخلاط, تفاح فريش, Fresh Apple Juice]
about: يُصنع في الخلاط بلا عصّارة، وقليل من الليمون يؤخر اسمراره.
course: drink
serves: 3
minutes: {prep: 10}
equipment: [خلاط, مصفاة ناعمة]
picture: cold-drink golden
steps:
- do: نغسل التفاح وننزع قلبه وبذوره، ونقطعه بقشره ونقلّبه فورًا مع عصير الليمون.
  add: [apple 4, lemon-juice 1 tbsp]
  skill: [chop]
- do: نخلطه في الخلاط مع الماء البارد حتى ينعم.
  add: [water 400 ml (بارد)]
  skill: [blend]
- do: نصفّيه ونضغط التفل بظهر الملعقة، ثم نحلّيه بالسكر إن احتاج ونقدّمه حالًا بالثلج.
  add: [sugar 1 tbsp optional, ice optional]
