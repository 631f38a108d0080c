title: منتو حجازي
aliases: [منتو, منتو الطائف, Hijazi Manto]
about: صرر لحم وبصل تُطهى بالبخار، جاءت مع أهل تركستان واستقرت في الطائف ومكة.
course: main
labels: [classic, ramadan]
serves: 5
minutes: {prep: 60, cook: 45, wait: 45}
equipment: [قدر بخار]
picture: dumplings white
steps:
- do: نعجن الدقيق والملح والماء عجينة قاسية ملساء، ونريحها 45 دقيقة.
  group: للعجين
  add: [flour 400 g, salt 1 tsp, water 210 ml]
  wait: 45
  skill: [knead]
- do: نخلط اللحم بالبصل والبهارات والملح.
  group: للحشوة
  add: [minced-lamb 450 g, onion 4 (مفروم ناعم), black-pepper 1.5 tsp, cumin 2 tsp, salt 1.25 tsp]
- do: نفرد العجين رقيقًا ونقطعه دوائر، ونحشو كلًا منها ونجمع أطرافها ثنيات مغلقة.
  skill: [roll-dough, pleat-dumplings]
- do: نرصها متباعدة على طبقات مدهونة بالزيت، ونطهوها بالبخار 40 دقيقة، ونقدمها مع الخل.
  add: [vegetable-oil 2 tbsp, vinegar 3 tbsp optional]
  timer: 40
  skill: [steam]
  cue: يلمع العجين ولا أثر للون الوردي في الحشوة.
