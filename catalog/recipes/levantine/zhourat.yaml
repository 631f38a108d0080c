title: زهورات شامية
aliases: [زهورات, Zhourat]
about: خلطة عطاري دمشق من الأزهار والأعشاب، تُنقع ولا تُغلى.
course: drink
serves: 4
minutes: {prep: 3, cook: 5, wait: 7}
picture: hot-drink yellow
steps:
- do: نسخّن الماء 5 دقائق.
  add: [water 1 l]
  timer: 5
  skill: [boil]
  cue: يغلي.
- do: نصبّه على البابونج والورد المجفف واللويزة واليانسون، ونغطيه 7 دقائق.
  add: [chamomile 1 tbsp, dried-rose 1 tbsp, lemon-verbena 2, anise 1 tsp]
  wait: 7
  skill: [infuse]
  cue: يصير ذهبيًا عطرًا.
- do: نصفيه ونحلّيه بالعسل.
  add: [honey 4 tsp optional]
