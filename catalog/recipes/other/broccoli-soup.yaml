title: شوربة البروكلي
aliases: [شوربة بروكلي بالشيدر, كريمة البروكلي, Broccoli Soup]
about: تثخّنها حبة بطاطس فلا تحتاج إلى دقيق.
course: soup
serves: 4
minutes: {prep: 15, cook: 25}
equipment: [خلاط يدوي]
picture: soup green
steps:
- do: نذبّل البصل في الزيت، ونضيف البطاطس والمرق والملح ونغليها 17 دقيقة.
  add: [onion 1, olive-oil 2 tbsp, potato 1 (مكعبات), vegetable-stock 1 l, salt 1 tsp]
  timer: 17
  cue: تلين البطاطس.
- do: نضيف البروكلي ونطبخه مكشوفًا 7 دقائق.
  add: [broccoli 500 g (زهرات)]
  timer: 7
  cue: يلين ويبقى أخضر.
- do: نطحنها بعيدًا عن النار مع الكريمة والجبن.
  add: [cooking-cream 100 ml optional, cheddar 80 g optional]
  skill: [blend]
