title: الملوي
aliases: [ملوي مغربي, Meloui]
about: يُلف عجينه حلزونًا قبل بسطه، فيتفكك عند الأكل حلقات رقيقة.
course: bread
serves: 6
minutes: {prep: 50, cook: 35, wait: 50}
picture: flatbread golden spiral
steps:
- do: نعجن السميد والدقيق والملح والخميرة والماء عجينًا مرنًا.
  add: [fine-semolina 300 g, flour 200 g, salt 1.25 tsp, yeast 0.5 tsp, water 320 ml]
  skill: [knead]
- do: نقسمه كرات مدهونة بالزيت ونريحها 30 دقيقة.
  add: [vegetable-oil 80 ml]
  wait: 30
- do: نمطّ الكرة رقيقة وندهنها بالزبدة ونرشها بالسميد، ثم نطويها أثلاثًا شريطًا طويلًا.
  add: [butter 80 g or vegetable-oil 60 ml (ذائبة), fine-semolina 50 g]
  skill: [stretch-dough, laminate]
- do: نلف الشريط على نفسه ونوقف اللفة على قاعدتها، ونريح اللفات 20 دقيقة.
  wait: 20
- do: نبسط كل لفة قرصًا، ونخبزه على نار متوسطة 5 دقائق مع التقليب.
  timer: 5
  skill: [griddle]
  cue: يذهّب وتظهر دوائره.
