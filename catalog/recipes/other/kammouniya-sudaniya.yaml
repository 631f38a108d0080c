title: كمونية سودانية
aliases: [كمونية الضحية, كمونية كرشة, Sudanese Kammouniya]
about: كرشة الخروف وكبدته في صلصة بالثوم والكمون، تُطبخ أيام عيد الأضحى.
course: main
serves: 5
minutes: {prep: 30, cook: 130}
picture: stew brown
steps:
- do: نغسل الكرشة بالخل ونغليها 15 دقيقة، ثم نرمي ماءها ونقطعها صغيرة.
  add: [tripe 700 g, vinegar 4 tbsp]
  timer: 15
  cue: تتماسك ويسهل تقطيعها.
- do: نحمّر البصل في الزيت، ونضيف الكرشة والماء ونغطيها على نار هادئة 90 دقيقة.
  add: [onion 3 (مفروم), vegetable-oil 4 tbsp, water 1.25 l]
  timer: 90
  skill: [stew]
  cue: تلين الكرشة.
- do: نضيف الكبدة ومعجون الطماطم والثوم والكمون والفلفل الأسود والملح، ونطبخها مكشوفة 20 دقيقة.
  add: [liver 250 g (مكعبات), tomato-paste 3 tbsp, garlic 7, cumin 1 tbsp, black-pepper 0.5 tsp, salt 1.75 tsp]
  timer: 20
  cue: تنضج الكبدة وتثخن الصلصة.
