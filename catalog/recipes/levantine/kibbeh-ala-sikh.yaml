title: كبة على السيخ
aliases: [كبة سيخ حلبية, Kibbeh ala Sikh]
about: عجينة كبة حلبية بلا حشوة، تُلف على السيخ كالكباب.
course: main
serves: 4
minutes: {prep: 30, cook: 10, wait: 45}
equipment: [شواية, محضّرة طعام, أسياخ]
picture: skewers brown finger
steps:
- do: نغسل البرغل ونعصره ونتركه 15 دقيقة.
  add: [fine-bulgur 150 g]
  wait: 15
  skill: [soak]
- do: نطحنه مع اللحم والبصل ومعجون الفلفل والنعناع المجفف والبهارات والملح، وندعكه ونبرّده 30 دقيقة.
  add: [minced-lamb 500 g (بدهنه), onion 1, pepper-paste 1 tbsp, dried-mint 2 tsp, allspice 1 tsp, salt 1.25 tsp]
  wait: 30
  skill: [knead]
- do: نلفّه على الأسياخ قطعًا قصيرة.
  skill: [skewer]
- do: نشويه على جمر متوسط 10 دقائق مع التقليب.
  timer: 10
  skill: [grill]
  cue: يتحمر ولا أثر للون الوردي.
