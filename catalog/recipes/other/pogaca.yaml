title: بوغاتشا بالجبن
aliases: [بواتشا, بوغاشا تركية, Pogaca]
about: معجنات هشة بالزبادي يشتريها الأتراك صباحًا في طريقهم إلى العمل.
course: breakfast
labels: [kids]
serves: 6
minutes: {prep: 30, cook: 25}
equipment: [فرن]
picture: buns golden crescent
steps:
- do: نخلط الزبدة والزيت والزبادي والبياض والملح، ونضيف الدقيق والبيكنج باودر حتى تتجمع عجينة طرية.
  add: [butter 100 g (لينة), vegetable-oil 80 ml, yogurt 150 g, egg-white 1, salt 0.75 tsp, flour 400 g, baking-powder 2 tsp]
- do: نبسط قطعًا في الكف ونحشوها بالجبن والبقدونس، ونغلقها أهلّة.
  add: [white-cheese 180 g, parsley 0.5]
  skill: [seal-pastry]
- do: ندهنها بالصفار ونرش حبة البركة، ونخبزها في فرن مسخّن على 180 درجة 25 دقيقة.
  add: [egg-yolk 1, nigella 2 tsp]
  timer: 25
  cue: تصير ذهبية متشققة قليلًا.
