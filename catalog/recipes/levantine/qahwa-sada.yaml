title: قهوة سادة أردنية
aliases: [قهوة مرة, قهوة سادة, Jordanian Qahwa Sada]
about: قهوة المضافة المرة، يُصب منها قدر رشفة ويهز الضيف فنجانه إذا اكتفى.
course: drink
labels: [eid]
serves: 12
minutes: {prep: 5, cook: 35, wait: 10}
equipment: [دلة]
picture: hot-drink dark
steps:
- do: نغلي الماء ونضيف البن، ونتركه على نار هادئة 30 دقيقة.
  add: [water 1 l, coffee 70 g (غامق خشن)]
  timer: 30
  skill: [simmer]
  cue: يغمق لونها وتختفي الرغوة.
- do: نتركها 10 دقائق ليركد التفل.
  wait: 10
- do: ندق الهيل ونضعه في الدلة ونصفي القهوة فوقه، ونسخّنها 3 دقائق.
  add: [cardamom 25]
  timer: 3
  skill: [pound]
  cue: تقارب الغليان وتفوح رائحة الهيل.
