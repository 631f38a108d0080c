title: الفقاص باللوز والزبيب
aliases: [فقاص مغربي, Fekkas]
about: يُخبز مرتين ويُقطع رقيقًا، فيبقى مقرمشًا أسابيع في علبة الشاي.
course: sweet
labels: [classic, eid]
serves: 14
minutes: {prep: 30, cook: 35, wait: 480}
equipment: [فرن]
picture: biscuits golden oval
steps:
- do: نخفق البيض والسكر والزيت وماء الزهر، ونضيف اللوز والزبيب والسمسم واليانسون.
  add: [egg 3, sugar 160 g, vegetable-oil 140 ml, orange-blossom-water 2 tbsp, almond 130 g optional, raisin 100 g, sesame 40 g optional, anise 2 tsp]
  skill: [whisk]
- do: نضيف الدقيق والبيكنج باودر والملح، ونجمع العجين ونشكّله أسطوانات بعرض إصبعين.
  add: [flour 520 g, baking-powder 1 tbsp, salt pinch]
- do: نخبزها في فرن مسخَّن إلى 180 درجة 20 دقيقة.
  timer: 20
  skill: [bake]
  cue: تتماسك وتبقى شاحبة.
- do: نتركها تبرد ونلفها في منديل رطب في الثلاجة 8 ساعات.
  wait: 480
- do: نقطعها شرائح رقيقة مائلة، ونخبزها في فرن مسخَّن إلى 170 درجة 15 دقيقة.
  timer: 15
  cue: تذهّب وتجف.
