title: رس ملاي
aliases: [راس مالاي, رسملاي, Rasmalai]
about: أقراص جبن إسفنجية بنغالية، تُنقع في حليب مركّز بالزعفران.
course: sweet
serves: 6
minutes: {prep: 60, cook: 55, wait: 285}
picture: pudding yellow
steps:
- do: نسخّن الحليب 8 دقائق حتى يغلي، ثم نطفئ النار ونضيف الخل شيئًا فشيئًا.
  group: للأقراص
  add: [milk 1 l (طازج كامل الدسم), vinegar 2.5 tbsp]
  timer: 8
  skill: [curdle]
  cue: يتخثر ويصفو سائله.
- do: نشطف الخثارة في الشاش ونعلّقها 45 دقيقة.
  add: [cheesecloth 1]
  wait: 45
- do: نعجنها مع النشا حتى تزول حبيباتها، ونشكّلها أقراصًا صغيرة ملساء.
  add: [cornstarch 1 tsp]
  skill: [knead]
- do: نغلي السكر والماء، ونسلق الأقراص مغطاة 14 دقيقة ثم نتركها تفتر.
  add: [sugar 250 g, water 1 l]
  timer: 14
  skill: [boil]
  cue: تتضاعف وتصير إسفنجية.
- do: نغلي الحليب برفق مع السكر والزعفران والهيل 25 دقيقة ونحرّكه.
  group: للحليب
  add: [milk 1 l, sugar 70 g, saffron pinch, ground-cardamom 0.5 tsp]
  timer: 25
  skill: [reduce]
  cue: ينقص إلى نحو النصف.
- do: نعصر الأقراص برفق ونغمرها في الحليب الدافئ، وننثر الفستق ونبرّدها 4 ساعات.
  add: [pistachio 25 g optional]
  wait: 240
