title: البكبوكة الوجدية
aliases: [بكبوكة وجدة, Oujda Bekbouka]
about: أكياس من كرشة الأضحية تُحشى بالأحشاء والأرز والحمص وتُخاط، وهي طبق العيد في شرق المغرب.
course: main
serves: 6
minutes: {prep: 75, cook: 190}
picture: stuffed orange ball
steps:
- do: نكشط الكرشة ونغسلها بالخل، ونسلقها مع الفشة في ماء وفير 10 دقائق.
  add: [tripe 1.2 kg (كرشة غنم), vinegar 4 tbsp, lung 250 g, water]
  timer: 10
  skill: [blanch]
  cue: تتماسك وتزول رائحتها.
- do: نقص الكرشة مربعات بحجم الكف، ونفرم قصاصاتها مع الفشة والكبدة.
  add: [liver 200 g]
- do: نخلط المفروم بالأرز والحمص والثوم والكزبرة الخضراء والبهارات والملح.
  add: [short-grain-rice 120 g, cooked-chickpea 200 g, garlic 6, cilantro 1 (مفرومة), ras-el-hanout 1 tbsp, cumin 2 tsp, salt 1.5 tsp]
- do: نخيط المربعات أكياسًا بالخيط، ونملأ ثلثيها ثم نغلقها ونخزها بإبرة.
  add: [twine]
  skill: [stuff-casing]
- do: نضعها في قدر مع البصل والطماطم والزيت والبابريكا والملح والماء، ونطهوها مغطاة على نار هادئة 3 ساعات، وننزع الخيط عند التقديم.
  add: [onion 2 (مفروم), tomato 2 (مبشورة), vegetable-oil 4 tbsp, paprika 2 tsp, salt 1 tsp, water 1.6 l]
  timer: 180
  skill: [braise]
  cue: تدخل الشوكة الكرشة بسهولة ويثخن المرق.
