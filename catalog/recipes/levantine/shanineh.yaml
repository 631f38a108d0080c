title: شنينة
aliases: [لبن عيران شامي, شنينة أردنية, عيران, لبن عيران, Shanineh]
about: أصلها مخيض اللبن في بادية الأردن، وتُحضَّر في البيت من لبن حامض.
course: drink
serves: 4
minutes: {prep: 5}
picture: cold-drink white
steps:
- do: نخفق الزبادي مع الملح حتى ينعم.
  add: [yogurt 500 g or soy-yogurt (حامض), salt 0.75 tsp]
  skill: [whisk]
- do: نضيف الماء البارد بالتدريج ونخفق حتى يرغي.
  add: [water 2 cup]
- do: نقدّمها بالثلج والنعناع المجفف.
  add: [ice 8, dried-mint 0.5 tsp optional]
