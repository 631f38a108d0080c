title: شوربة البيض الصينية
aliases: [شوربة زهرة البيض, Egg Drop Soup]
about: اسمها بالصينية شوربة زهرة البيض، لأنه يتفتح في المرق كالبتلات.
course: soup
serves: 4
minutes: {prep: 5, cook: 8}
picture: soup golden
steps:
- do: نغلي المرق مع الملح والفلفل الأبيض، ونضيف النشا المذاب في الماء ونحرّك 3 دقائق.
  add: [chicken-stock 1 l, salt 0.75 tsp, white-pepper 0.25 tsp, cornstarch 2 tbsp, water 60 ml]
  timer: 3
  skill: [thicken]
  cue: يثقل المرق قليلًا.
- do: نهدئ النار وندير المرق بالمغرفة، ونصب البيض من علو ونتركه دقيقة.
  add: [egg 3 (مخفوق)]
  timer: 1
  cue: يطفو رقائق متماسكة.
- do: نضيف زيت السمسم والبصل الأخضر.
  add: [sesame-oil 1 tsp optional, green-onion 2]
