title: قهوة بيضانية
aliases: [قهوة بيضاني, قهوة بالحبوب, Baydani Coffee]
about: قهوة محافظة البيضاء الثخينة بالسمسم والذرة، تُشرب ويُؤكل ما في قاعها.
course: drink
serves: 4
minutes: {prep: 5, cook: 20}
picture: hot-drink golden
steps:
- do: نحمّص السمسم ودقيق الذرة الرفيعة على نار هادئة 5 دقائق.
  add: [sesame 3 tbsp, sorghum-flour 2 tbsp]
  timer: 5
  skill: [toast]
  cue: يصيران ذهبيين.
- do: نضيف الماء مع التحريك، ثم البن والزنجبيل والهيل والقرفة والسكر.
  add: [water 1 l, arabic-coffee 2 tbsp, ground-ginger 1 tsp, ground-cardamom 0.5 tsp, cinnamon 0.5 tsp, sugar 3 tbsp]
- do: نغليها على نار هادئة 15 دقيقة ونصبها دون تصفية.
  timer: 15
  skill: [simmer]
  cue: تثخن قليلًا.
