title: عصير الباناشي المغربي
aliases: [باناشي, Moroccan Panache]
about: خليط فواكه المحلبة على أساس من عصير البرتقال.
course: drink
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink pink
steps:
- do: نقشّر الموز والتفاح ونقطعهما مع الفراولة.
  add: [banana 2, apple 1, strawberry 200 g]
  skill: [chop]
- do: نخلطها مع عصير البرتقال والثلج حتى تنعم، ونقدمها فورًا.
  add: [orange-juice 600 ml, ice 6]
  skill: [blend]
