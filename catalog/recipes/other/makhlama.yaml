title: مخلمة عراقية
aliases: [مخلمة, مخلمة لحم وبيض, Makhlama]
about: لحم مفروم وطماطم يُفقس عليهما البيض، وتُؤكل صباحًا مع الصمون الحار.
course: breakfast
serves: 3
minutes: {prep: 10, cook: 20}
picture: eggs red
steps:
- do: نقلّب اللحم والبصل في الزيت على نار متوسطة 10 دقائق.
  add: [minced-lamb 250 g, onion 1 (مفروم), vegetable-oil 1 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الطماطم والكركم والبهارات والملح ونقلّب 5 دقائق.
  add: [tomato 2 (مفرومة), turmeric 0.5 tsp, mixed-spice 1 tsp, salt 0.75 tsp]
  timer: 5
  cue: تذبل الطماطم ويقل ماؤها.
- do: نكسر البيض فوقها ونغطي المقلاة على نار هادئة 5 دقائق، ثم ننثر البقدونس.
  add: [egg 5, parsley 0.25]
  timer: 5
  cue: يتماسك البيض.
