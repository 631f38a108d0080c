title: سنينية
aliases: [سليقة, بربارة, قمح مسلوق, Sneiniyeh, Burbara]
about: قمح مسلوق باليانسون، يُوزَّع عند ظهور أول سن للطفل وفي عيد البربارة.
course: sweet
serves: 8
minutes: {prep: 10, cook: 85, wait: 480}
picture: porridge brown
steps:
- do: ننقع القمح في ماء وافر 8 ساعات ونصفيه.
  add: [wheat 350 g (مقشور), water]
  wait: 480
  skill: [soak]
- do: نطهوه في الماء مع القرفة على نار هادئة 75 دقيقة والقدر نصف مغطاة، ونزيد الماء إن جف.
  add: [water 2 l, cinnamon-stick 2]
  timer: 75
  skill: [simmer]
  cue: تتفتح الحبات.
- do: نضيف السكر واليانسون والشمر والزبيب، ونطهو 10 دقائق.
  add: [sugar 150 g, anise 1 tbsp (مطحون), fennel-seed 1 tsp (مطحون), raisin 90 g]
  timer: 10
  cue: ينتفخ الزبيب.
- do: نقدّمه دافئًا بحب الرمان والجوز.
  add: [pomegranate 1, walnut 80 g optional]
