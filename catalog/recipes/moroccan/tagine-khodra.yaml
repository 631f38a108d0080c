title: طاجين الخضر بلا لحم
aliases: [طاجين نباتي, Moroccan Vegetable Tagine]
about: خضر الموسم مشرملة تنضج في بخارها تحت غطاء الطاجين المخروطي.
course: main
serves: 4
minutes: {prep: 25, cook: 70}
equipment: [طاجين]
picture: tagine orange
steps:
- do: نخلط الثوم والكزبرة الخضراء والبهارات والملح وزيت الزيتون والماء.
  add: [garlic 4 (مهروس), cilantro 0.5 (مفرومة), paprika 2 tsp, cumin 1 tsp, ground-ginger 1 tsp, turmeric 1 tsp, salt 1.25 tsp, olive-oil 5 tbsp, water 200 ml]
- do: نفرش البصل والطماطم في الطاجين، ونرصّ فوقهما الجزر ثم البطاطس ونسقيها بالتتبيلة.
  add: [onion 2 (حلقات), tomato 2 (حلقات), carrot 3 (أصابع), potato 3 (أرباع)]
  skill: [layer]
- do: نغطي ونطهو على نار هادئة 40 دقيقة.
  timer: 40
  skill: [simmer]
  cue: يبدأ الجزر يلين.
- do: نضيف الكوسا والبازلاء والزيتون والليمون المخلل، ونكمل 30 دقيقة.
  add: [zucchini 2 (أصابع), green-pea 150 g, green-olive 60 g, preserved-lemon 0.5]
  timer: 30
  cue: تلين الخضر كلها ويثخن المرق.
