title: أومليت بالجبن
aliases: [اومليت, أومليت بالخضار, Cheese Omelette]
about: بيض مخفوق يُطوى على الجبن قبل أن يجف وجهه.
course: breakfast
labels: [classic, kids]
serves: 1
minutes: {prep: 5, cook: 6}
picture: omelette yellow crescent
steps:
- do: نخفق البيض مع الملح والفلفل الأسود.
  add: [egg 3, salt 0.25 tsp, black-pepper pinch]
  skill: [whisk]
- do: نشوّح الفلفل والفطر في الزبدة 3 دقائق.
  add: [bell-pepper 0.25 (مفروم), mushroom 40 g (شرائح), butter 15 g or olive-oil]
  timer: 3
  cue: يذبلان.
- do: نصب البيض ونسحب أطرافه إلى الوسط، ثم ننثر الجبن ونطويه، نحو 3 دقائق.
  add: [cheddar 30 g or vegan-cheese]
  timer: 3
  cue: يتماسك البيض ويذوب الجبن.
