title: مبشور
aliases: [مبشور طائفي, كباب مبشور, Mabshoor]
about: لحم مفروم بشحمه يُشوى ثم يُنزع من السيخ على أرز أبيض، من أكلات الطائف والمدينة.
course: main
serves: 4
minutes: {prep: 25, cook: 30, wait: 30}
equipment: [شواية فحم]
picture: skewers brown
steps:
- do: نعجن اللحم باللية والبصل والفلفل الأسود والملح، ونبرّده 30 دقيقة.
  add: [minced-lamb 600 g, tail-fat 80 g (مفرومة), onion 1 (مبشور ومعصور), black-pepper 1 tsp, salt 1.5 tsp]
  wait: 30
- do: نطهو الأرز المغسول مع الماء والسمن والملح مغطى على نار هادئة 20 دقيقة.
  add: [basmati-rice 400 g, water 700 ml, ghee 2 tbsp or vegetable-oil, salt 1.5 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل.
- do: نضغط اللحم رفيعًا على الأعواد ونشويه 8 دقائق مع التقليب.
  add: [skewer 12]
  timer: 8
  skill: [skewer, grill]
  cue: لا أثر للون الوردي.
- do: ننزعه فوق الأرز، ونقدمه مع الزبادي المخلوط بالثوم.
  add: [yogurt 300 g optional, garlic 1 optional]
