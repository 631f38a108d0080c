title: الكيكة التركية المبللة
aliases: [إسلاك كيك, كيكة الشوكولاتة المشربة, Islak Kek]
about: كيكة كاكاو تُسقى ساخنة بصلصتها فتبقى رطبة أيامًا.
course: sweet
serves: 10
minutes: {prep: 15, cook: 35, wait: 120}
equipment: [فرن]
picture: cake dark square
steps:
- do: نخفق البيض والسكر حتى يفتح لونهما، ونضيف الحليب والزيت ثم الدقيق والكاكاو والبيكنج باودر.
  add: [egg 3, sugar 180 g, milk 200 ml or rice-milk, vegetable-oil 120 ml, flour 220 g, cocoa 30 g, baking-powder 2.5 tsp]
  skill: [mix-batter]
- do: ندهن صينية بالزيت ونصب فيها الخليط، ونخبزه في فرن مسخّن على 175 درجة 30 دقيقة.
  add: [vegetable-oil 2 tsp]
  timer: 30
  skill: [bake]
  cue: يخرج العود نظيفًا.
- do: نغلي الحليب والسكر والكاكاو والزيت 3 دقائق.
  add: [milk 350 ml or rice-milk, sugar 100 g, cocoa 25 g, vegetable-oil 60 ml]
  timer: 3
  cue: يذوب السكر وتلمع الصلصة.
- do: نقطّع الكيكة ونسقيها بالصلصة، ونتركها ساعتين ثم نرش جوز الهند.
  add: [desiccated-coconut 2 tbsp optional]
  wait: 120
