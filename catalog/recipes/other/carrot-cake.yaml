title: كيكة الجزر
aliases: [كيك الجزر بالقرفة, كاروت كيك, Carrot Cake]
about: كيكة بالزيت والقرفة يرطّبها الجزر النيء، وتُغطى بالجبن الكريمي.
course: sweet
serves: 12
minutes: {prep: 25, cook: 45, wait: 60}
equipment: [فرن, قالب قطره 24 سم]
picture: cake orange
steps:
- do: نخفق البيض والسكر البني والزيت.
  add: [egg 3, brown-sugar 220 g, vegetable-oil 180 ml]
- do: نضيف الدقيق والبيكنج باودر والبيكربونات والقرفة والملح، ثم الجزر والجوز.
  add: [flour 250 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder, baking-soda 0.5 tsp, cinnamon 2 tsp, salt 0.25 tsp, carrot 300 g (مبشور ناعمًا), walnut 80 g optional]
  skill: [mix-batter]
- do: ندهن القالب بالزيت ونصب فيه الخليط، ونخبزه في فرن مسخّن على 175 درجة 45 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 45
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: نبرّدها ساعة، ثم نغطيها بالجبن المخفوق مع الزبدة والسكر البودرة.
  add: [cream-cheese 200 g or vegan-cream-cheese, butter 50 g or vegan-butter, powdered-sugar 100 g]
  wait: 60
