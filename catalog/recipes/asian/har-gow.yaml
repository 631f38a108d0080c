title: هار غاو بالروبيان
aliases: [ديم سم الروبيان, دمبلنغ الجمبري, هاكاو, Har Gow]
about: قطعة الديم سم التي يُختبر بها الطاهي، غلافها شفاف من النشا.
course: side
serves: 4
minutes: {prep: 60, cook: 7, wait: 5}
equipment: [سلة بخار]
picture: dumplings pink crescent
steps:
- do: نخلط الروبيان وبراعم الخيزران والنشا والملح والسكر وزيت السمسم حتى تلزج، ونحفظها باردة.
  group: للحشوة
  add: [shrimp 300 g (مفروم خشنًا), bamboo-shoot 50 g (معلبة مفرومة), cornstarch 2 tsp, salt 0.5 tsp, sugar 0.5 tsp, sesame-oil 1 tsp or vegetable-oil]
- do: نصب الماء وهو يغلي على نشا القمح ونشا التابيوكا ونحرّك، ونغطيه 5 دقائق، ثم نعجنه بالزيت.
  group: للعجين
  add: [water 170 ml, wheat-starch 120 g, tapioca-starch 40 g, vegetable-oil 2 tsp]
  wait: 5
  skill: [knead]
- do: نبسط قطعًا صغيرة أقراصًا رقيقة، ونثني نصف حافة كل قرص جيبًا ونحشوه ونغلقه.
  skill: [pleat-dumplings]
- do: نبخّرها في سلة مدهونة بالزيت على نار قوية 7 دقائق.
  add: [vegetable-oil 1 tsp]
  timer: 7
  skill: [steam]
  cue: يظهر الروبيان ورديًا من الغلاف.
