title: بيض مسلوق
aliases: [سلق البيض, Boiled Eggs]
about: بيض متماسك الصفار سهل التقشير. يبقى بقشره في الثلاجة حتى أسبوع.
course: breakfast
labels: [classic, kids]
serves: 2
minutes: {prep: 3, cook: 16, wait: 5}
picture: eggs white oval
steps:
- do: نغلي في قدر صغيرة ماء يكفي لغمر البيض، ثم ننزل البيض فيه برفق بملعقة.
  add: [water, egg 4]
  cue: يعود الماء إلى الغليان.
- do: نخفض النار إلى متوسطة ونسلقه 11 دقيقة.
  timer: 11
  skill: [boil-eggs]
  cue: يتماسك البياض والصفار تمامًا إذا شققنا بيضة.
- do: ننقله فورًا إلى ماء بارد جدًا ونتركه 5 دقائق، فيسهل تقشيره ولا يخضرّ صفاره.
  wait: 5
- do: نقشّره بدءًا من طرفه العريض، ونشقه ونرش عليه الملح والكمون.
  add: [salt, cumin pinch optional]
