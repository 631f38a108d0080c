title: قهوة شامية بالهيل
aliases: [قهوة الركوة, قهوة مغلية, Levantine Cardamom Coffee]
about: قهوة الصباح في الشام، تُغلى مع الهيل مرات حتى يذهب وجهها.
course: drink
serves: 4
minutes: {prep: 3, cook: 7, wait: 1}
equipment: [ركوة]
picture: hot-drink dark
steps:
- do: نسخّن الماء مع السكر في الركوة 4 دقائق.
  add: [water 320 ml, sugar 2 tsp optional]
  timer: 4
  skill: [boil]
  cue: يغلي.
- do: نبعد الركوة ونضيف البن والهيل ونحرّك.
  add: [coffee 3 tbsp (ناعم جدًا), ground-cardamom 0.5 tsp]
- do: نعيدها إلى نار هادئة دقيقتين، ونرفعها كلما فارت.
  timer: 2
  skill: [simmer]
  cue: تخف الرغوة.
- do: نتركها دقيقة ليركد التفل ثم نصبّها.
  wait: 1
