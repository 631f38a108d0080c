title: كرات البطاطس بالجبن
aliases: [كرات البطاطس, كور البطاطس بالجبنة, كروكيت البطاطس, كرات البطاطا, Potato Cheese Balls]
about: كرات بطاطس مقرمشة في قلبها موزاريلا ذائبة.
course: side
labels: [kids]
serves: 5
minutes: {prep: 30, cook: 35, wait: 30}
picture: fritters golden ball
steps:
- do: نسلق البطاطس بقشرها 25 دقيقة، ثم نقشرها ونهرسها ونتركها حتى يخرج بخارها.
  add: [potato 600 g]
  timer: 25
  skill: [boil, mash]
  cue: تنفذ السكين إلى وسطها دون مقاومة.
- do: نعجنها بالنشا والملح والفلفل الأسود، ونشكلها كرات بقطر 4 سم نخفي في كل منها مكعبًا من الموزاريلا.
  add: [cornstarch 3 tbsp, salt 0.75 tsp, black-pepper 0.25 tsp, mozzarella 120 g or vegan-cheese (مكعبات صغيرة)]
  skill: [shape-balls]
- do: نغمسها في البيض ثم في البقسماط، ونبرّدها في الثلاجة 30 دقيقة كي لا تتفتح.
  add: [egg 2 (مخفوق), breadcrumb 100 g or gluten-free-breadcrumb]
  wait: 30
  skill: [bread-coat]
- do: نقليها في زيت يغمرها على 180 درجة 3 دقائق لكل دفعة صغيرة، ونقدمها ساخنة.
  add: [vegetable-oil (للقلي)]
  timer: 3
  skill: [deep-fry]
  cue: تكتسي قشرة ذهبية متماسكة.
