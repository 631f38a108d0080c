title: شوربة ستراتشاتيلا بالبيض
aliases: [شوربة البيض الإيطالية, Stracciatella Soup]
about: من روما، واسمها من الخرق الصغيرة التي يصنعها البيض في المرق.
course: soup
serves: 4
minutes: {prep: 5, cook: 10}
picture: soup yellow
steps:
- do: نخفق البيض مع البارميزان وبشر الليمون وجوزة الطيب.
  add: [egg 4, parmesan 60 g optional, lemon-zest 0.5 tsp, nutmeg pinch]
  skill: [whisk]
- do: نغلي المرق مع الملح، ونصب البيض خيطًا ونحن نحرك، ونطهو على نار هادئة 3 دقائق.
  add: [chicken-stock 1.2 l, salt 0.75 tsp]
  timer: 3
  skill: [simmer]
  cue: ينعقد البيض ندفًا.
- do: نرش البقدونس ونقدمه ساخنًا.
  add: [parsley 1 tbsp (مفروم)]
