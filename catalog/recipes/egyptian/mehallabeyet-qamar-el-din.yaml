title: مهلبية قمر الدين
aliases: [مشمشية, Qamar El Din Pudding]
about: لفائف المشمش تُذاب وتُعقد بالنشا، حلوى رمضانية بلا حليب.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 10, wait: 360}
equipment: [خلاط]
picture: pudding orange
steps:
- do: نقطّع قمر الدين وننقعه في الماء الدافئ 3 ساعات.
  add: [qamar-al-din 300 g, water 4 cup]
  wait: 180
  skill: [soak]
- do: نخلطه في الخلاط مع السكر والنشا.
  add: [sugar 5 tbsp, cornstarch 5 tbsp]
  skill: [blend]
- do: نقلّبه على نار متوسطة 10 دقائق.
  timer: 10
  skill: [thicken]
  cue: يغلي ويصير لامعًا.
- do: نصبه في أطباق ونبرّده 3 ساعات، ونزيّنه بجوز الهند.
  add: [desiccated-coconut 2 tbsp optional]
  wait: 180
  skill: [set]
