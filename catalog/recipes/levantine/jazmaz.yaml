title: جظ مظ
aliases: [جز مز, بيض بالبندورة, Jaz Maz]
about: بيض يُفقس فوق الطماطم والبصل، وهو عشاء سريع في بيوت سوريا.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 25}
picture: eggs red
steps:
- do: نذبّل البصل والفلفل الحار في السمن 6 دقائق.
  add: [onion 1 (مفروم), green-chili 1, ghee 2 tbsp or olive-oil]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والملح ونطهو 12 دقيقة.
  add: [tomato 6 (مفرومة), salt 1 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن.
- do: نفقس البيض فوقها ونرشّ البهار الحلو، ونغطي المقلاة 6 دقائق.
  add: [egg 6, allspice 0.5 tsp]
  timer: 6
  skill: [simmer]
  cue: يتماسك البياض والصفار.
