title: كبد وقوانص بالبصل
aliases: [كبد وقوانص الفراخ, Egyptian Chicken Livers and Gizzards]
about: غداء اقتصادي تُسلق فيه القوانص أولًا لأنها أبطأ نضجًا من الكبد.
course: main
serves: 4
minutes: {prep: 15, cook: 65}
picture: saute brown
steps:
- do: نسلق القوانص مع ورق الغار في ماء يغمرها 45 دقيقة والقدر مغطاة، ثم نقطّعها.
  add: [chicken-gizzard 300 g (منظفة), bay-leaf 2]
  timer: 45
  skill: [simmer]
  cue: تدخلها الشوكة.
- do: نشوّح البصل في الزيت 8 دقائق.
  add: [onion 3 (شرائح), vegetable-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الكبدة والقوانص والفلفل الرومي والثوم والملح والبهارات، ونقلّب 10 دقائق.
  add: [chicken-liver 400 g (منظفة ومقطعة), green-bell-pepper 1 (شرائح), garlic 3 (مهروس), salt 1.25 tsp, mixed-spice 1.5 tsp]
  timer: 10
  cue: لا أثر للون الوردي في قلب الكبدة.
- do: نطفئ النار ونضيف عصير الليمون.
  add: [lemon-juice 1 tbsp]
