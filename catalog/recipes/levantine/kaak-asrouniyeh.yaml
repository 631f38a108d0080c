title: كعك العصرونية
aliases: [كعكة طرابلسية, كعك الشنطة, Lebanese Purse Kaak]
about: كعكة كورنيش بيروت المجوفة، لها فتحة كمقبض الحقيبة تُعلَّق منها.
course: bread
serves: 6
minutes: {prep: 35, cook: 24, wait: 85}
equipment: [فرن, شوبك]
picture: flatbread golden ring
steps:
- do: نعجن الدقيق والسكر والخميرة والملح بالماء الدافئ والزيت.
  add: [flour 500 g, sugar 2 tbsp, yeast 2 tsp, salt 1.25 tsp, water 310 ml, vegetable-oil 2 tbsp]
  skill: [knead]
- do: نتركها تختمر ساعة.
  wait: 60
  skill: [proof]
- do: نرقّها أقراصًا، ونقطع دائرة صغيرة قرب حافة كل قرص.
  skill: [roll-dough]
- do: ندهنها بدبس العنب المخفف بالماء ونغطيها بالسمسم، ونريحها 25 دقيقة.
  add: [grape-molasses 1 tbsp, water 3 tbsp, sesame 90 g]
  wait: 25
- do: نخبزها على صينية ساخنة في فرن مسخَّن إلى 250 درجة، كل دفعة 8 دقائق، ونرشّ داخلها بالسماق.
  add: [sumac 2 tsp optional]
  timer: 8
  skill: [bake]
  cue: تنتفخ وتتحمر.
