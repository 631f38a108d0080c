title: الرغايف المعمّرة بالبصل والشحمة
aliases: [مسمن معمر, مسمن بالشحمة, Stuffed Moroccan Rghaif]
about: مسمن مالح حار تذوب شحمته بين الطبقات، يُقدَّم مع الحريرة أو الشاي.
course: bread
labels: [ramadan]
serves: 6
minutes: {prep: 55, cook: 45, wait: 30}
picture: flatbread orange square
steps:
- do: نعجن الدقيق والسميد والملح والماء، ونقسمه كرات مدهونة بالزيت نريحها 30 دقيقة.
  group: للعجين
  add: [flour 350 g, fine-semolina 150 g, salt 1 tsp, water 310 ml, vegetable-oil 80 ml]
  wait: 30
  skill: [knead]
- do: نشوّح البصل مع اللية والبهارات والملح 10 دقائق، ثم نضيف البقدونس وندع الحشوة تبرد.
  group: للحشوة
  add: [onion 3 (مفروم ناعمًا), tail-fat 100 g (مفرومة), paprika 1 tbsp, cumin 2 tsp, chili-powder 0.25 tsp, salt 0.75 tsp, parsley 1 (مفروم)]
  timer: 10
  skill: [saute]
  cue: يذبل البصل ويجف ماؤه.
- do: نمطّ كل كرة حتى تشفّ، ونوزع عليها من الحشوة ونطويها مربعًا.
  skill: [stretch-dough, laminate]
- do: نبسط المربع برفق، ونخبزه على نار متوسطة 6 دقائق مع التقليب.
  timer: 6
  skill: [griddle]
  cue: يتحمر وجهاه وتنضج طياته.
