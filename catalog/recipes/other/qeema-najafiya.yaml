title: قيمة نجفية
aliases: [قيمة عراقية, تمن وقيمة, Qeema Najafiya]
about: لحم وحمص يُدقان معًا حتى يصيرا خيوطًا، وتُطبخ في قدور ضخمة في محرم.
course: main
serves: 6
minutes: {prep: 25, cook: 160, wait: 240}
picture: stew brown
steps:
- do: ننقع الحمص المجروش 4 ساعات ونصفيه.
  add: [chana-dal 300 g]
  wait: 240
- do: نغلي اللحم في الماء وننزع رغوته، ونضيف الحمص والبصل ونغطيه على نار هادئة 120 دقيقة، ونزيد ماء مغليًا إن نقص.
  add: [lamb 700 g (مكعبات), water 2 l, onion 2 (مفروم)]
  timer: 120
  skill: [skim, simmer]
  cue: يتفتت اللحم وتُهرس الحبة بسهولة.
- do: ندق اللحم والحمص في القدر بالهراسة حتى يتنسّل اللحم.
  skill: [mash]
- do: نضيف معجون الطماطم والزيت واللومي والقرفة والكمون والهيل والملح، ونطبخها على نار هادئة 35 دقيقة مع التحريك.
  add: [tomato-paste 4 tbsp, vegetable-oil 4 tbsp, ground-dried-lime 1 tbsp, cinnamon 1 tsp, cumin 1 tsp, ground-cardamom 1 tsp, salt 2.5 tsp]
  timer: 35
  cue: تثخن ويظهر الزيت على وجهها.
- do: نقدّمها فوق الأرز.
  add: [cooked-rice 900 g optional]
