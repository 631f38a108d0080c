title: مطبقية عدنية
aliases: [مطبقية بالبيض, مطبق يمني, Adeni Mutabbaqiya]
about: خبز الطاوة محشوًا بالبيض والجبن والخضرة، يُقلى على أرصفة عدن مساءً.
course: breakfast
serves: 4
minutes: {prep: 35, cook: 25, wait: 60}
equipment: [طاوة]
picture: turnovers golden square
steps:
- do: نعجن الدقيق والملح والماء عجينة طرية، ونقسمها كرات وندهنها بالزيت ونتركها ساعة.
  group: للعجين
  add: [flour 300 g, salt 0.75 tsp, water 190 ml, vegetable-oil 2 tbsp]
  wait: 60
  skill: [knead]
- do: نخفق البيض مع البصل الأخضر والطماطم والفلفل الحار والجبن والملح.
  group: للحشوة
  add: [egg 4, green-onion 4, tomato 1 (مفرومة), green-chili 1, triangle-cheese 4 optional, salt 0.5 tsp]
  skill: [whisk]
- do: نمط كل كرة حتى تشف، ونصب في وسطها بعض الخليط ونطويها مربعًا.
  skill: [stretch-dough, seal-pastry]
- do: نقليها في الزيت على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil 4 tbsp]
  timer: 3
  skill: [griddle]
  cue: تتحمر ويتماسك البيض.
