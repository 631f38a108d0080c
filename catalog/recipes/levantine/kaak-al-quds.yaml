title: كعك القدس
aliases: [كعك بسمسم مقدسي, Jerusalem Kaak]
about: حلقات طويلة مغطاة بالسمسم، تُباع على عربات باب العامود.
course: bread
serves: 6
minutes: {prep: 35, cook: 18, wait: 85}
equipment: [فرن]
picture: buns golden ring
steps:
- do: نعجن الدقيق والحليب البودرة والسكر والخميرة والملح بالماء الدافئ والزيت.
  add: [flour 500 g, milk-powder 3 tbsp optional, sugar 2 tbsp, yeast 2 tsp, salt 1.25 tsp, water 310 ml, olive-oil 2 tbsp]
  skill: [knead]
- do: نتركها تختمر ساعة.
  wait: 60
  skill: [proof]
- do: نقسمها كرات، ونثقب كل كرة ونوسّعها حلقة بيضاوية طويلة.
  skill: [shape-dough]
- do: نغمسها في دبس العنب المخفف بالماء ثم في السمسم، ونتركها 25 دقيقة.
  add: [grape-molasses 2 tbsp, water 5 tbsp, sesame 150 g]
  wait: 25
- do: نخبزها في فرن مسخَّن إلى 220 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: تصير ذهبية داكنة.
