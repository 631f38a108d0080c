title: سمبوسك بف
aliases: [بف, بف حجازي, سمبوسة بف, Hijazi Buff]
about: سمبوسك الحجاز الذي ينتفخ في الزيت، وتُبرم حافته ضفيرة.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 50, cook: 35, wait: 60}
picture: turnovers golden crescent
steps:
- do: نفرك الدقيق والملح بالزيت، ونعجنه بالماء ونريحه ساعة.
  group: للعجين
  add: [flour 400 g, salt 1 tsp, vegetable-oil 4 tbsp, water 200 ml]
  wait: 60
  skill: [knead]
- do: نقلّب اللحم والبصل والبهارات والملح في مقلاة على نار متوسطة 12 دقيقة، ونضيف البقدونس والبيض ونبرّده.
  group: للحشوة
  add: [minced-lamb 350 g, onion 2 (مفروم), black-pepper 1 tsp, cumin 1 tsp, salt 1 tsp, parsley 0.5, boiled-egg 2 optional (مفروم)]
  timer: 12
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نفرد العجين رقيقًا ونقطعه دوائر، ونحشوها ونطويها ونبرم حوافها.
  skill: [roll-dough, stuff, seal-pastry]
- do: نقليها في زيت على 185 درجة 3 دقائق ونغرف الزيت على وجهها.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
