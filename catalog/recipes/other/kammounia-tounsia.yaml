title: كمونية تونسية
aliases: [كمونية بالكبدة, مرقة كمونية, Tunisian Kammounia]
about: مرقة لحم وكبدة يُضاف كمونها في آخر الطبخ ليبقى عطره.
course: main
serves: 4
minutes: {prep: 15, cook: 100}
picture: stew brown
steps:
- do: نحمّر اللحم في الزيت، ونضيف الثوم ومعجون الطماطم والهريسة ونقلّب 10 دقائق.
  add: [stewing-beef 400 g, olive-oil 5 tbsp, garlic 6, tomato-paste 2 tbsp, harissa 2 tsp]
  timer: 10
  cue: يغمق لون الصلصة.
- do: نضيف الماء والملح ونغطيه على نار هادئة 70 دقيقة.
  add: [water 3 cup, salt 1.25 tsp]
  timer: 70
  skill: [stew]
  cue: يلين اللحم.
- do: نضيف الكبدة ونطبخها 15 دقيقة.
  add: [liver 300 g (مكعبات)]
  timer: 15
  cue: لا أثر للون الوردي فيها.
- do: نضيف الكمون ونغليها 3 دقائق، ثم ننثر البقدونس.
  add: [cumin 1 tbsp, parsley 0.25]
  timer: 3
  cue: يطفو الزيت.
