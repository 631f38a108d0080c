title: شوربة الذرة بالدجاج الصينية
aliases: [شوربة ذرة صينية, شوربة سويت كورن, Chinese Chicken and Corn Soup]
about: قوامها من الذرة المطحونة والنشا، وفيها خيوط بيض رقيقة.
course: soup
serves: 4
minutes: {prep: 10, cook: 25}
equipment: [خلاط]
picture: soup yellow
steps:
- do: نسلق الدجاج في المرق مع الزنجبيل مغطى على نار هادئة 15 دقيقة، ثم نفتته.
  add: [chicken-breast 250 g, chicken-stock 1 l, ginger 10 g]
  timer: 15
  skill: [boil]
  cue: لا أثر للون الوردي.
- do: نطحن نصف الذرة، ونضيفها كلها إلى القدر مع الدجاج والملح والفلفل الأبيض ونغليها 5 دقائق.
  add: [corn 400 g, salt 1 tsp, white-pepper 0.25 tsp]
  timer: 5
  skill: [blend]
  cue: يصفرّ المرق.
- do: نضيف النشا المذاب في الماء، ثم نصب البيض خيطًا رفيعًا ونحرّك دقيقتين.
  add: [cornstarch 2 tbsp, water 60 ml, egg 2 optional (مخفوق)]
  timer: 2
  skill: [thicken]
  cue: تثخن الشوربة وتطفو الخيوط.
- do: نقدمها بالبصل الأخضر.
  add: [green-onion 2]
