title: دوكلا
aliases: [خامان دوكلا, كيك الحمص بالبخار, Khaman Dhokla]
about: مربعات إسفنجية مالحة من غوجارات، تُسقى بعد البخار بماء حلو حامض.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 23, wait: 10}
equipment: [قدر بخار, قالب 18 سم]
picture: cake yellow square
steps:
- do: نخفق دقيق الحمص والسكر وملح الليمون والملح والزنجبيل والزيت مع الماء، وندهن القالب بالزيت ونغلي ماء قدر البخار.
  add: [chickpea-flour 180 g, sugar 1 tbsp, citric-acid 0.75 tsp, salt 0.75 tsp, ginger 5 g (مهروس), vegetable-oil 1.5 tbsp, water 210 ml, vegetable-oil 1 tsp (للقالب)]
  skill: [mix-batter]
- do: نخلط البيكربونات سريعًا حتى يرغو الخليط، ونصبه فورًا ونطهوه بالبخار 20 دقيقة.
  add: [baking-soda 0.75 tsp]
  timer: 20
  skill: [steam]
  cue: يخرج العود نظيفًا.
- do: نفرقع بذور الخردل في الزيت مع الفلفل الأخضر وورق الكاري، ثم نضيف الماء بحذر مع السكر ونغلي دقيقتين.
  group: للسقي
  add: [mustard-seed 1 tsp, vegetable-oil 1 tbsp, green-chili 2, curry-leaf 8, water 0.5 cup, sugar 1.5 tbsp]
  timer: 2
  skill: [tasha]
  cue: يذوب السكر.
- do: نقطعه مربعات ونسقيه ونتركه 10 دقائق، وننثر الكزبرة الخضراء.
  add: [cilantro 10 g]
  wait: 10
