title: شطة سامبال الإندونيسية
aliases: [سامبال أوليك, سمبل, شطة جاوية, Sambal Oelek]
about: أبسط أنواع السامبال، واسمها من المدقة الحجرية التي تُسحق بها.
course: sauce
serves: 12
minutes: {prep: 12, cook: 4}
picture: sauce red
steps:
- do: ننزع أعناق الفلفل الأحمر ونسلقه 4 دقائق.
  add: [red-chili 200 g]
  timer: 4
  skill: [blanch]
  cue: يلين جلده.
- do: ندقه مع الملح والسكر حتى يصير معجونًا خشنًا.
  add: [salt 1.5 tsp, sugar 1 tsp]
  skill: [pound]
- do: نضيف الخل ونحفظها في مرطبان نظيف في الثلاجة.
  add: [vinegar 2 tbsp]
