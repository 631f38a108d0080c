title: كيكة الشوكولاتة
aliases: [كيك شوكولاتة, كيكة الشيكولاتة بالصوص, Chocolate Cake]
about: يُصب الماء الساخن على خليطها فيبرز طعم الكاكاو وتبقى رطبة.
course: sweet
labels: [classic, kids]
serves: 12
minutes: {prep: 20, cook: 43, wait: 60}
equipment: [فرن, قالب قطره 26 سم]
picture: cake dark
steps:
- do: نخلط الدقيق والسكر والكاكاو والبيكنج باودر والبيكربونات والملح.
  add: [flour 230 g or gluten-free-flour, sugar 300 g, cocoa 65 g, baking-powder 1.5 tsp or gluten-free-baking-powder, baking-soda 1 tsp, salt 0.5 tsp]
- do: نخفق فيها البيض والحليب والزيت والفانيليا، ثم الماء الساخن، فيصير الخليط سائلًا.
  add: [egg 2, milk 240 ml or rice-milk, vegetable-oil 120 ml, vanilla 2 tsp, water 200 ml]
  skill: [mix-batter]
- do: نخبزه في القالب المبطّن بورق زبدة في فرن مسخّن على 175 درجة 40 دقيقة.
  add: [baking-paper]
  timer: 40
  skill: [bake]
  cue: يخرج العود بفتات رطب قليل.
- do: نترك الكيكة تبرد ساعة.
  wait: 60
- do: نسخّن الكريمة 3 دقائق ونذيب فيها الشوكولاتة بعيدًا عن النار، ثم نغطي بها الكيكة.
  add: [whipping-cream 180 ml or coconut-cream, dark-chocolate 180 g]
  timer: 3
  cue: تصير الصلصة ملساء لامعة.
