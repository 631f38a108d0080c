title: طرشي بلدي
aliases: [مخلل مصري مشكل, Torshi Baladi]
about: مخلل معامل الطرشي، لفت وجزر وبصل في ماء حريف يُشرب هو أيضًا.
course: side
labels: [classic, ramadan]
serves: 16
minutes: {prep: 30, cook: 5, wait: 10080}
equipment: [برطمان كبير معقم]
picture: pickles orange
steps:
- do: نغلي الماء والملح 5 دقائق، ونتركه يبرد ثم نضيف الخل.
  add: [water 1.25 l, salt 4 tbsp, vinegar 1 cup]
  timer: 5
  cue: يذوب الملح.
- do: نقطّع اللفت والجزر والخيار، ونكبسها في البرطمان مع البصل والفلفل الحار والثوم والكرفس.
  add: [turnip 400 g, carrot 400 g, cucumber 300 g, pearl-onion 150 g, green-chili 5, garlic 6, celery 2]
  skill: [chop]
- do: نغمرها بالمحلول مع الشطة ونثقلها تحته، ونتركها 7 أيام في الظل وننفّس الغطاء يوميًا.
  add: [chili-powder 1 tsp]
  wait: 10080
  skill: [ferment]
- do: ننقله إلى الثلاجة حين يحمض، ونرميه إن ظهر عفن أو صار لزجًا.
