title: صوص سويت تشيلي
aliases: [صلصة الشطة الحلوة التايلندية, نام جيم غاي, صوص حلو وحار, Thai Sweet Chili Sauce]
about: اسمها في تايلاند غموس الدجاج، فهي رفيقة المشوي والمقلي منه.
course: sauce
serves: 10
minutes: {prep: 8, cook: 9}
equipment: [خلاط]
picture: sauce red
steps:
- do: نجرش الفلفل الأحمر والثوم مع الخل والماء في الخلاط.
  add: [red-chili 4, garlic 5, vinegar 100 ml, water 130 ml]
  skill: [blend]
- do: نغليها مع السكر والملح 8 دقائق.
  add: [sugar 150 g, salt 1 tsp]
  timer: 8
  skill: [simmer]
  cue: تصير كقطر خفيف.
- do: نضيف النشا مذابًا في قليل من الماء ونحرّك دقيقة، ونحفظها في الثلاجة.
  add: [cornstarch 2 tsp]
  timer: 1
  cue: تبقى قطع الفلفل معلقة فيها.
