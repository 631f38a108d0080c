title: غريبة البهلة
aliases: [غريبة مشققة, Ghriba Bahla]
about: غريبة رملية بالسمسم واللوز، تُعرف جودتها من تشقق وجهها.
course: sweet
labels: [classic, eid]
serves: 12
minutes: {prep: 30, cook: 20}
equipment: [فرن]
picture: biscuits golden disc
steps:
- do: نخلط الزبدة والزيت والسكر والملح، ثم نضيف السمسم واللوز.
  add: [butter 125 g or vegan-butter (لينة), vegetable-oil 120 ml, sugar 130 g, salt pinch, sesame 60 g optional (محمص), almond 60 g optional (محمص مجروش)]
- do: نضيف الدقيق والبيكنج باودر، ونفرك الخليط بالكف حتى يتماسك عند ضغطه.
  add: [flour 480 g, baking-powder 2 tsp]
  skill: [rub-in]
- do: نشكّله كرات نضغطها أقراصًا ملساء الحافة.
  skill: [shape-balls]
- do: نخبزها في أسفل فرن مسخَّن إلى 180 درجة 20 دقيقة، ولا نحركها حتى تبرد.
  timer: 20
  skill: [bake]
  cue: تتشقق وتذهّب.
