title: المسمن المغربي
aliases: [الرغايف, مسمن مورق, Moroccan Msemen]
about: فطيرة مربعة مورّقة بالزبدة والسميد، رفيقة الشاي صباحًا وعصرًا.
course: bread
labels: [classic, ramadan]
serves: 6
minutes: {prep: 50, cook: 30, wait: 45}
picture: flatbread golden square
steps:
- do: نعجن الدقيق والسميد والملح والخميرة والماء طويلًا حتى يصير العجين طريًا شديد المرونة.
  add: [flour 350 g, fine-semolina 150 g, salt 1.25 tsp, yeast 0.25 tsp, water 310 ml]
  skill: [knead]
- do: نقسمه كرات بحجم المشمشة الكبيرة وندهنها بالزيت، ونريحها 30 دقيقة.
  add: [vegetable-oil 100 ml]
  wait: 30
- do: نمطّ كل كرة على سطح مدهون حتى تشفّ، وندهنها بالزبدة ونرشها بالسميد.
  add: [butter 80 g or vegetable-oil 60 ml (ذائبة), fine-semolina 60 g]
  skill: [stretch-dough]
- do: نطويها أثلاثًا بالطول ثم بالعرض لتصير مربعًا، ونريح المربعات 15 دقيقة.
  wait: 15
  skill: [laminate]
- do: نبسط كل مربع إلى ضعف حجمه، ونخبزه في مقلاة على نار متوسطة 4 دقائق مع قلبه مرارًا.
  timer: 4
  skill: [griddle]
  cue: يذهّب وتتفرق طبقاته.
