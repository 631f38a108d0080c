title: بيض بصلصة الطماطم النابولية
aliases: [شكشوكة إيطالية, Uova in Purgatorio]
about: بيض يُكسر في صلصة حارة بالريحان، وكانت نابولي تطبخه ببقايا صلصة الأحد.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 20}
picture: eggs red
steps:
- do: نقلّب الثوم والفلفل المجروش في زيت الزيتون، ونضيف الطماطم المصفاة والملح ونطهو على نار متوسطة 10 دقائق.
  add: [garlic 1 (مفروم), chili-flakes 0.5 tsp, olive-oil 2 tbsp, passata 400 g, salt 0.5 tsp]
  timer: 10
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نكسر البيض في حفر في الصلصة، ونغطي على نار هادئة 6 دقائق.
  add: [egg 4]
  timer: 6
  skill: [simmer]
  cue: يتماسك البياض تمامًا.
- do: نرش الريحان والبيكورينو ونقدمه في مقلاته.
  add: [basil 5 g, pecorino 20 g optional]
