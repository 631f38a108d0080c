title: باستا طازجة بالبيض
aliases: [عجينة الباستا, تالياتيلي منزلية, فوتشيني بيتي, Fresh Egg Tagliatelle]
about: تُفرد في بولونيا بالنشّابة حتى يُرى خشب الطاولة من خلالها.
course: main
serves: 4
minutes: {prep: 50, cook: 15, wait: 30}
equipment: [نشّابة أو آلة باستا]
picture: long-pasta yellow
steps:
- do: نجعل في الدقيق حفرة ونخلط فيها البيض بشوكة، ثم نعجن بقوة حتى تصير العجينة ملساء قاسية.
  add: [flour 400 g, egg 4]
  skill: [knead]
- do: نغطيها ونريحها 30 دقيقة.
  wait: 30
- do: نقسمها أرباعًا ونفرد كل ربع بسمك 1 مم، ونرشه بالسميد ونطويه ونقطعه شرائط بعرض 7 مم، ثم ننفضها.
  add: [fine-semolina 40 g]
  skill: [fresh-pasta, roll-dough]
- do: نسلقها في ماء مغلي مملح 3 دقائق.
  add: [water, salt]
  timer: 3
  skill: [boil-pasta]
  cue: تطفو ويزول طعم العجين.
- do: نقلّبها مع الزبدة والبارميزان وقليل من ماء السلق.
  add: [butter 60 g or olive-oil, parmesan 60 g optional]
