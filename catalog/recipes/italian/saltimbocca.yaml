title: سالتيمبوكا بالمريمية
aliases: [شرائح العجل بالمريمية, Saltimbocca]
about: طبق من روما معنى اسمه يقفز إلى الفم، وهو هنا باللحم البقري المقدد.
course: main
serves: 4
minutes: {prep: 15, cook: 12}
picture: cutlet brown
steps:
- do: ندق شرائح العجل رقيقة، ونثبت على كل منها شريحة لحم مقدد وورقة مريمية بعود أسنان.
  add: [veal 500 g (شرائح صغيرة), beef-bacon 100 g (رقيق), fresh-sage 8, toothpick 8]
  skill: [pound]
- do: نمرر أسفلها في الدقيق، ونقليها في زيت الزيتون على نار عالية دقيقتين لكل وجه ونرفعها.
  add: [flour 25 g or rice-flour, olive-oil 2 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: تتحمر الأطراف.
- do: نغلي المرق وعصير الليمون والزبدة في المقلاة 3 دقائق، ونصبها على الشرائح بعد نزع الأعواد.
  add: [meat-stock 150 ml, lemon-juice 1 tbsp, butter 35 g or vegan-butter]
  timer: 3
  skill: [reduce]
  cue: تلمع الصلصة وتثخن.
