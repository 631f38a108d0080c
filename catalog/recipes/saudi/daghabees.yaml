title: دغابيس
aliases: [دغابيس الباحة, دغابيس غامد وزهران, Daghabees]
about: أقراص بر سميكة تُسلق في مرق اللحم، من أطباق الباحة.
course: main
serves: 6
minutes: {prep: 30, cook: 125, wait: 30}
picture: dumplings brown oval
steps:
- do: نسلق اللحم في الماء مع البصل والطماطم والبهارات والملح ونرفع الرغوة، ثم نغطيه على نار هادئة 85 دقيقة.
  group: للمرق
  add: [bone-in-lamb 1.2 kg, water 2.75 l, onion 2 (مفروم), tomato 2 (مفرومة), black-pepper 1 tsp, cumin 2 tsp, salt 1 tbsp]
  timer: 85
  skill: [boil, skim]
  cue: يطرى اللحم.
- do: نعجن الدقيق والملح والماء عجينة قاسية ونريحها 30 دقيقة.
  group: للعجين
  add: [whole-wheat-flour 500 g, salt 1 tsp, water 290 ml]
  wait: 30
  skill: [knead]
- do: نشكلها أقراصًا بيضاوية بسمك الإصبع.
  skill: [shape-dough]
- do: نرفع اللحم ونسقط الأقراص في المرق المغلي، ونطهوها بغطاء موارب على نار هادئة 40 دقيقة ونحركها برفق كي لا تلتصق، ثم نقدمها مع اللحم والمرق.
  timer: 40
  skill: [simmer]
  cue: ينضج قلبها ولا يبقى عجينيًا.
