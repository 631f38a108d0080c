title: شراب عشبة الليمون التايلندي
aliases: [نام تاكراي, شاي الليمون غراس, Lemongrass Drink]
about: شراب الترحيب في تايلاند، تُرضّ سيقانه ليخرج عطرها.
course: drink
serves: 4
minutes: {prep: 5, cook: 12, wait: 60}
picture: cold-drink yellow
steps:
- do: نرضّ عشبة الليمون ونغليها مع ورق الباندان في الماء 12 دقيقة.
  add: [lemongrass 6, pandan-leaf 2 optional, water 1.1 l]
  timer: 12
  skill: [infuse]
  cue: يصفرّ الماء ويفوح.
- do: نصفيه ونذيب فيه السكر ونبرّده ساعة.
  add: [sugar 60 g]
  wait: 60
- do: نقدمه مع الثلج والليمون الأخضر.
  add: [ice 12, lime 1]
