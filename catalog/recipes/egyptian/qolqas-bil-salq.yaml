title: قلقاس بالسلق
aliases: [قلقاس أخضر, قلقاس بالخضرة, Taro with Chard]
about: طبخة الشتاء وعيد الغطاس، تخضرّ بتقلية السلق والكزبرة والثوم.
course: main
serves: 4
minutes: {prep: 25, cook: 45, wait: 15}
equipment: [خلاط]
picture: stew green
steps:
- do: نقشّر القلقاس جافًا بقفاز ونقطّعه مكعبات، وننقعه في ماء دافئ مع عصير الليمون 15 دقيقة ثم نشطفه.
  add: [taro 1 kg, lemon-juice 3 tbsp]
  wait: 15
  skill: [soak]
- do: نغلي المرق ونطبخ فيه القلقاس مع الملح 30 دقيقة، ولا نتذوقه نيئًا.
  add: [meat-stock 1 l or vegetable-stock, salt 1.5 tsp]
  timer: 30
  skill: [simmer]
  cue: يلين حتى قلبه.
- do: نشوّح ورق السلق والكزبرة الخضراء والثوم في السمن 8 دقائق.
  add: [chard 1, cilantro 1, garlic 8, ghee 2 tbsp or vegetable-oil]
  timer: 8
  skill: [saute]
  cue: يجف الورق ويغمق.
- do: نطحنها في الخلاط مع مغرفة من المرق، ونصبها على القلقاس ونغليه 3 دقائق.
  timer: 3
  skill: [blend]
  cue: يخضرّ المرق ويثخن قليلًا.
