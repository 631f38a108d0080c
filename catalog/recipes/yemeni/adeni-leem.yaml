title: عصير ليم عدني
aliases: [ليم, عصير ليم, Adeni Limeade]
about: يُخلط الليم في عدن بقشره مع قليل من الحليب فيخرج أبيض برغوة.
course: drink
labels: [classic, ramadan]
serves: 4
minutes: {prep: 10}
equipment: [خلاط]
picture: cold-drink white
steps:
- do: نقطع الليمون أرباعًا وننزع بذوره، ونخلطه مع الماء والسكر ثواني قليلة ثم نصفيه.
  add: [lime 4, water 1 l (بارد), sugar 100 g]
  skill: [blend, drain]
- do: نعيده إلى الخلاط مع الحليب البودرة والثلج حتى يرغو، ونقدمه فورًا قبل أن يصير مرًّا.
  add: [milk-powder 3 tbsp optional, ice 10]
  skill: [blend]
