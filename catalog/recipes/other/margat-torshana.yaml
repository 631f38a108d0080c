title: مرقة طرشانة
aliases: [طرشانة, حامض حلو عراقي, Torshana]
about: مرق حلو من المشمش المجفف واللحم، يُطبخ في العراق للأعياد والولائم.
course: main
serves: 5
minutes: {prep: 15, cook: 110}
picture: stew orange
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [lamb 600 g (مكعبات), onion 1 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  cue: يصير البصل ذهبيًا.
- do: نضيف الماء والهيل والقرفة والملح، ونغطيه على نار هادئة 70 دقيقة.
  add: [water 1.25 l, cardamom 4, cinnamon-stick 1, salt 1 tsp]
  timer: 70
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف المشمش والبرقوق والزبيب واللوز والسكر، ونطبخها 30 دقيقة.
  add: [dried-apricot 250 g, prune 100 g, raisin 50 g, almond 50 g optional, sugar 2 tbsp]
  timer: 30
  cue: ينتفخ المشمش ويصير المرق كالقطر الخفيف.
- do: نضيف عصير الليمون ونقدّمها مع الأرز.
  add: [lemon-juice 1 tbsp, cooked-rice 750 g optional]
