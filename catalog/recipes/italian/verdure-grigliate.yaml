title: خضار مشوية على الطريقة الإيطالية
aliases: [أنتيباستو الخضار, Verdure Grigliate]
about: تُشوى جافة وتُتبل بعد الشوي، فتتشرب الزيت وهي دافئة.
course: side
serves: 4
minutes: {prep: 15, cook: 25, wait: 30}
equipment: [مقلاة شواء]
picture: vegetables green
steps:
- do: نشوي الباذنجان والكوسا والفلفل الرومي على مقلاة ساخنة على دفعات، 4 دقائق لكل وجه.
  add: [eggplant 400 g (شرائح), zucchini 2 (شرائح طولية), red-bell-pepper 2 (أرباع)]
  timer: 4
  skill: [grill]
  cue: تلين وتظهر عليها الخطوط.
- do: نخلط زيت الزيتون والخل والثوم والبقدونس والملح.
  add: [olive-oil 5 tbsp, grape-vinegar 1 tbsp, garlic 2 (مفروم), parsley 2 tbsp, salt 0.75 tsp]
- do: ندهن الخضار بالتتبيلة ونتركها 30 دقيقة.
  wait: 30
  skill: [marinate]
