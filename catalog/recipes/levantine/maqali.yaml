title: مقالي
aliases: [مقالي خضار, نواشف مقلية, Maqali]
about: غداء صيفي شامي من الباذنجان والكوسا والبطاطا المقلية مع دقة الثوم والليمون.
course: main
serves: 4
minutes: {prep: 20, cook: 30, wait: 20}
picture: vegetables golden disc
steps:
- do: نقطّع الباذنجان والكوسا شرائح ونرشّهما بالملح، ونتركهما 20 دقيقة ثم نجففهما.
  add: [eggplant 600 g, zucchini 3, salt 1.5 tsp]
  wait: 20
  skill: [chop]
- do: نقلي البطاطس أصابع في زيت حرارته 175 درجة 8 دقائق.
  add: [potato 3, vegetable-oil]
  timer: 8
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نقلي الكوسا ثم الباذنجان على دفعات، كل دفعة 5 دقائق.
  timer: 5
  skill: [deep-fry]
  cue: تحمرّ الشرائح من الوجهين.
- do: ندق الثوم والفلفل الحار ونخلطهما بعصير الليمون، ونرشّ الخليط عليها.
  add: [garlic 3, green-chili 1, lemon-juice 4 tbsp]
  skill: [pound]
