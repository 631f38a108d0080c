title: خرشوف على طريقة روما
aliases: [أرضي شوكي بالنعناع, Carciofi alla Romana]
about: يُطهى مقلوبًا على رأسه في الزيت والماء، وفي قلبه نعناع وثوم.
course: side
serves: 4
minutes: {prep: 30, cook: 35}
picture: vegetables green
steps:
- do: ننزع أوراق الخرشوف القاسية ونقص قمته ونقشر ساقه ونفرغ زغبه، ونفركه بالليمون.
  add: [artichoke 8, lemon 1]
  skill: [core]
- do: نخلط النعناع والبقدونس والثوم والملح، وندسها بين الأوراق.
  add: [mint 3 tbsp (مفروم), parsley 2 tbsp, garlic 2 (مفروم), salt 1 tsp]
- do: نرصّه مقلوبًا في قدر ضيق مع زيت الزيتون والماء، ونحكم الغطاء على نار هادئة 35 دقيقة.
  add: [olive-oil 100 ml, water 250 ml]
  timer: 35
  skill: [simmer]
  cue: تدخل السكين قاعدته بلا مقاومة.
