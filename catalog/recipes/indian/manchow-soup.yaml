title: شوربة مانشو
aliases: [شوربة منشاو, Manchow Soup]
about: شوربة خضار داكنة كثيرة الثوم، من قوائم المطاعم الهندية الصينية.
course: soup
serves: 4
minutes: {prep: 20, cook: 15}
picture: soup brown
steps:
- do: نشوّح الثوم والزنجبيل والفلفل الأخضر في الزيت دقيقة.
  add: [garlic 6 (مفروم), ginger 20 g (مفروم), green-chili 2, vegetable-oil 2 tbsp]
  timer: 1
  cue: يشقرّ الثوم.
- do: نضيف الملفوف والجزر والفطر مفرومة ناعمًا، ونقلّب 3 دقائق.
  add: [cabbage 120 g, carrot 1, mushroom 100 g]
  timer: 3
  skill: [saute]
  cue: تذبل قليلًا.
- do: نصب المرق مع صلصة الصويا والخل والفلفل الأسود والملح، ونغلي 6 دقائق.
  add: [vegetable-stock 1 l, dark-soy-sauce 2 tbsp or coconut-aminos, vinegar 1 tbsp, black-pepper 0.75 tsp, salt 0.5 tsp]
  timer: 6
  cue: يلين الجزر.
- do: نضيف النشا المذاب في الماء ونحرّك دقيقتين، وننثر البصل الأخضر.
  add: [cornstarch 3 tbsp, water 4 tbsp, green-onion 2]
  timer: 2
  skill: [thicken]
  cue: تثخن الشوربة وتلمع.
