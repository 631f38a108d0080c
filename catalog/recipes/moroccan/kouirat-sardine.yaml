title: طاجين كويرات السردين
aliases: [كفتة السردين, Sardine Ball Tagine]
about: أكلة آسفي والصويرة، سردين مفروم بالشرمولة يُكوَّر ويُطهى في الطماطم.
course: main
serves: 4
minutes: {prep: 30, cook: 35}
picture: tagine red ball
steps:
- do: نفرم السردين بالسكين، ونخلطه بالأرز المطبوخ والكزبرة الخضراء والثوم والبهارات والملح.
  group: للكويرات
  add: [sardine 600 g (شرائح بلا شوك ولا جلد), cooked-rice 80 g, cilantro 1 (مفرومة), garlic 3, paprika 2 tsp, cumin 2 tsp, salt 0.75 tsp]
  skill: [chop]
- do: نشكّله بيد مبللة كرات بحجم الجوزة الصغيرة.
  skill: [shape-balls]
- do: نطهو الطماطم مع زيت الزيتون والثوم والفلفل الرومي والملح على نار متوسطة 18 دقيقة.
  group: للصلصة
  add: [tomato 700 g (مبشورة), olive-oil 4 tbsp, garlic 2, green-bell-pepper 1 (شرائح), salt 0.5 tsp]
  timer: 18
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نضيف الكرات والليمون المخلل، ونغطيها على نار هادئة 17 دقيقة.
  add: [preserved-lemon 0.5]
  timer: 17
  skill: [simmer]
  cue: تتماسك الكرات وتنضج من الداخل.
