title: حمصية المولد
aliases: [حمصية, حلاوة الحمص, Egyptian Chickpea Brittle]
about: حلوى طنطا في مولد السيد البدوي، حمص محمص مقشور في قطر صلب.
course: sweet
serves: 10
minutes: {prep: 15, cook: 20, wait: 25}
equipment: [فرن, ميزان حرارة للسكر]
picture: sweet-bites yellow disc
steps:
- do: ننخل الحمص من فتاته، وندفئه في فرن مسخّن مسبقًا على 120 درجة 8 دقائق.
  add: [roasted-chickpea 300 g (أصفر غير مملح)]
  timer: 8
  cue: يسخن دون أن يتلون.
- do: نغلي السكر والجلوكوز والماء وعصير الليمون نحو 12 دقيقة.
  add: [sugar 240 g, glucose-syrup 120 g, water 80 ml, lemon-juice 1 tsp]
  timer: 12
  skill: [sugar-stages]
  cue: يبلغ 145 درجة ويبقى فاتح اللون.
- do: نطفئ النار ونقلّب فيه الحمص، ونغرفه أكوامًا على رخامة مدهونة بالزيت، ونبططها بقاع كوب مدهون لأنه حارق.
  add: [vegetable-oil 1 tbsp]
- do: نترك الأقراص 25 دقيقة حتى تتصلب.
  wait: 25
