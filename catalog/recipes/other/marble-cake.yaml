title: كيكة الماربل
aliases: [الكيكة الرخامية, كيكة الشاي, Marble Cake]
about: خليط واحد يُلوّن ثلثه بالكاكاو فتظهر في كل شريحة عروق كالرخام.
course: sweet
labels: [classic, kids]
serves: 10
minutes: {prep: 15, cook: 45, wait: 15}
equipment: [فرن, قالب مفرغ الوسط]
picture: cake golden ring
steps:
- do: نخفق البيض والسكر والفانيليا حتى يفتح اللون، ونضيف الزيت والحليب.
  add: [egg 3, sugar 200 g, vanilla 2 tsp, vegetable-oil 160 ml, milk 200 ml or orange-juice]
  skill: [whisk]
- do: نضيف الدقيق والبيكنج باودر ونخلط حتى يختفيا فقط.
  add: [flour 290 g or gluten-free-flour, baking-powder 3 tsp or gluten-free-baking-powder]
- do: نخلط ثلث الخليط بالكاكاو والماء، ونصب اللونين بالتناوب في القالب المدهون بالزيت ونمرر فيهما سكينًا.
  add: [cocoa 3 tbsp, water 2 tbsp, vegetable-oil 2 tsp]
- do: نخبزها في فرن مسخّن على 175 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: نتركها 15 دقيقة ثم نقلبها.
  wait: 15
