title: رأس الغنم المبخّر
aliases: [لحم الراس, الراس مفوّر, Moroccan Steamed Sheep Head]
about: فطور ثاني أيام الأضحى، وتبيعه دكاكين ساحة جامع الفنا طوال السنة.
course: main
labels: [eid]
serves: 4
minutes: {prep: 25, cook: 210}
equipment: [كسكاس]
picture: roast brown
steps:
- do: نكشط الرأس ونغسله مرات حتى ينظف الفم والأذنان وتزول شظايا العظم، ثم ندلكه بالملح.
  add: [sheep-head 1 (مشوّط ومشطور بلا مخ), salt 2 tsp]
- do: نفرش مصفاة الكسكاس بالبقدونس والبصل، ونضع الرأس فوقهما على قدر فيها ماء يغلي.
  add: [parsley 1, onion 2 (أرباع), water]
- do: نغطي بإحكام ونبخّره 210 دقائق، ونزيد ماء مغليًا كلما نقص.
  timer: 210
  skill: [steam]
  cue: ينفصل لحم الخد عن العظم.
- do: ننزع اللحم ونقدمه ساخنًا مع الكمون والشطة.
  add: [cumin 1 tbsp, chili-powder 0.5 tsp optional]
