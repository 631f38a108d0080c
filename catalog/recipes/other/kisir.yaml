title: كسير تركي
aliases: [كيسير, كسر تركي, سلطة البرغل التركية, Kisir]
about: سلطة برغل حمراء بدبس الرمان، تُقدّم في جلسات شاي العصر التركية.
course: salad
serves: 5
minutes: {prep: 20, wait: 15}
picture: salad orange
steps:
- do: نصب الماء المغلي على البرغل ونغطيه 15 دقيقة.
  add: [fine-bulgur 1.5 cup, water 1.5 cup]
  wait: 15
  skill: [soak]
- do: نفركه بمعجون الطماطم ومعجون الفلفل والزيت والكمون والملح حتى يحمرّ.
  add: [tomato-paste 1.5 tbsp, pepper-paste 1.5 tbsp, olive-oil 6 tbsp, cumin 1 tsp, salt 1 tsp]
- do: نضيف البصل الأخضر والبقدونس والنعناع ودبس الرمان وعصير الليمون، ونقدّمه مع الخس.
  add: [green-onion 5, parsley 1, mint 0.5, pomegranate-molasses 3 tbsp, lemon-juice 3 tbsp, lettuce 1]
  skill: [chop, dress]
