title: بطاطا مشوية
aliases: [بطاطا العربية, بطاطا معسلة, بطاطا حلوة بالفرن, بطاطا حلوة مشوية, بطاطا في الفرن, Egyptian Roasted Sweet Potato]
about: تُشوى في أفران صفيح على عربات الشتاء حتى يسيل عسلها.
course: sweet
serves: 4
minutes: {prep: 5, cook: 70, wait: 10}
equipment: [فرن]
picture: vegetables orange oval
steps:
- do: نفرك البطاطا الحلوة ونجففها، ونثقبها بالشوكة ونرصّها على ورق الألمنيوم.
  add: [sweet-potato 1 kg, foil 1]
- do: نشويها في فرن مسخّن مسبقًا على 200 درجة 70 دقيقة، ونقلبها في منتصفها.
  timer: 70
  skill: [roast]
  cue: تنفصل القشرة ويسيل منها سائل بني.
- do: نتركها 10 دقائق، ثم نشقها ونرشها بالقرفة.
  add: [cinnamon 0.5 tsp optional]
  wait: 10
