title: رسغولا
aliases: [راسجولا, كرات الجبن بالقطر, Rasgulla]
about: كرات جبن إسفنجية تُسلق في قطر خفيف، تتنازع نسبتها البنغال وأوديشا.
course: sweet
serves: 6
minutes: {prep: 35, cook: 30, wait: 225}
picture: sweet-bites white ball
steps:
- do: نسخّن الحليب 10 دقائق حتى يغلي، ونطفئ النار ونضيف عصير الليمون تدريجيًا.
  add: [milk 1.5 l (طازج كامل الدسم), lemon-juice 4 tbsp]
  timer: 10
  skill: [curdle]
  cue: تنفصل الخثارة عن سائل مخضرّ.
- do: نصفّي الخثارة في الشاش ونشطفها ونعصرها، ونعلّقها 45 دقيقة.
  add: [cheesecloth 1]
  wait: 45
- do: ندعكها براحة اليد حتى تنعم وتلمع، ونشكّلها كرات صغيرة بلا شقوق.
  skill: [knead, shape-balls]
- do: نغلي السكر والماء والهيل في قدر واسعة، وننزل الكرات ونغطي على غليان مستمر 15 دقيقة.
  add: [sugar 330 g, water 1.2 l, cardamom 3]
  timer: 15
  skill: [boil]
  cue: يتضاعف حجمها وترتد عند الضغط.
- do: نتركها تفتر في قطرها، ثم نبرّدها 3 ساعات.
  wait: 180
