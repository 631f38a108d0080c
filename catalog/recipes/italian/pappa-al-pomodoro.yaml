title: بابا آل بومودورو
aliases: [شوربة الطماطم بالخبز, Pappa al Pomodoro]
about: ثريد توسكاني من الخبز اليابس وطماطم الصيف.
course: soup
serves: 4
minutes: {prep: 15, cook: 35}
picture: soup red
steps:
- do: نقلّب الثوم في زيت الزيتون، ونضيف الطماطم والملح ونطهو على نار متوسطة 15 دقيقة.
  add: [garlic 3 (مفروم), olive-oil 4 tbsp, tomato 900 g (مقشرة ومقطعة), salt 1 tsp]
  timer: 15
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف الخبز والمرق، ونطهو على نار هادئة 18 دقيقة مع التحريك.
  add: [country-bread 280 g or gluten-free-bread (يابس), vegetable-stock 750 ml]
  timer: 18
  skill: [simmer]
  cue: يتفتت الخبز تمامًا.
- do: نضيف الريحان وزيت الزيتون، ونقدمه دافئًا.
  add: [basil 20 g, olive-oil 2 tbsp]
