title: لحم بالبروكلي على الطريقة الصينية
aliases: [بيف بروكلي, لحم بصلصة المحار, Beef and Broccoli]
about: تُطرّى شرائح اللحم بالنشا وقليل من البيكربونات كما تفعل المطاعم الكانتونية.
course: main
serves: 4
minutes: {prep: 15, cook: 8, wait: 20}
picture: saute brown
steps:
- do: نقطع اللحم رقيقًا عكس أليافه، ونتبله بصلصة الصويا والنشا والبيكربونات 20 دقيقة.
  add: [beef-steak 500 g, soy-sauce 1 tbsp or coconut-aminos, cornstarch 1 tbsp, baking-soda 0.25 tsp]
  wait: 20
  skill: [marinate]
- do: نسلق البروكلي دقيقتين ونصفيه.
  add: [broccoli 400 g (زهرات)]
  timer: 2
  skill: [blanch]
  cue: يصير أخضر زاهيًا.
- do: نقلّب اللحم مع الثوم والزنجبيل في الزيت على نار قوية 3 دقائق.
  add: [garlic 3 (مفروم), ginger 10 g (مبشور), vegetable-oil 3 tbsp]
  timer: 3
  skill: [stir-fry]
  cue: تتحمر أطرافه.
- do: نضيف البروكلي وصلصة المحار والسكر والنشا المذاب في الماء، ونقلّب دقيقتين.
  add: [oyster-sauce 3 tbsp or coconut-aminos, sugar 1 tsp, cornstarch 2 tsp, water 120 ml]
  timer: 2
  cue: تثخن الصلصة.
