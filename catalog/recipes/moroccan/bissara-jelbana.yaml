title: بيصارة الجلبانة
aliases: [تلخشة البازلاء اليابسة, Moroccan Split Pea Bissara]
about: أخت بيصارة الفول وأحلى منها طعمًا، تُطبخ من البازلاء اليابسة دون نقع طويل.
course: soup
serves: 4
minutes: {prep: 10, cook: 70}
equipment: [خلاط]
picture: soup green
steps:
- do: نغسل البازلاء المجروشة، ونغليها في الماء 10 دقائق ونزيل رغوتها.
  add: [split-pea 350 g, water 1.6 l]
  timer: 10
  skill: [skim]
  cue: يصفو وجه الماء.
- do: نضيف البصل والثوم وزيت الزيتون، ونطهو بغطاء موارب على نار هادئة 60 دقيقة مع التحريك أحيانًا.
  add: [onion 1 (صغير), garlic 3, olive-oil 2 tbsp]
  timer: 60
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نطحنها مع الملح، ونقدمها بزيت الزيتون والكمون والشطة.
  add: [salt 1.5 tsp, olive-oil 3 tbsp, cumin 1.5 tsp, chili-powder 0.25 tsp optional]
  skill: [blend]
