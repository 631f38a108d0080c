title: لحم لحلو
aliases: [طاجين لحلو, اللحم الحلو, Lham Lahlou]
about: يُطبخ في الجزائر أول ليلة من رمضان تفاؤلًا بشهر حلو.
course: main
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 105}
picture: tagine brown
steps:
- do: نقلّب اللحم في السمن مع القرفة والزعفران والملح 7 دقائق.
  add: [lamb 600 g (قطع متوسطة), smen 1 tbsp or vegetable-oil, cinnamon-stick 2, saffron pinch, salt 0.25 tsp]
  timer: 7
  cue: يتغير لونه.
- do: نضيف الماء ونغطيه على نار هادئة 70 دقيقة.
  add: [water 1 l]
  timer: 70
  skill: [simmer]
  cue: يلين تمامًا.
- do: نضيف السكر والبرقوق والمشمش والزبيب، ونطبخها مكشوفة 25 دقيقة.
  add: [sugar 150 g, prune 250 g, dried-apricot 150 g, raisin 60 g]
  timer: 25
  cue: تنتفخ الثمار ويتعسّل المرق.
- do: نضيف ماء الزهر وننثر اللوز.
  add: [orange-blossom-water 3 tbsp, almond 50 g (محمص) optional]
