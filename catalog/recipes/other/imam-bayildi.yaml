title: إمام بايلدي
aliases: [امام بيلدي, باذنجان بزيت الزيتون تركي, Imam Bayildi]
about: باذنجان بالبصل وزيت الزيتون يُؤكل باردًا، ومعنى اسمه أُغمي على الإمام.
course: side
serves: 4
minutes: {prep: 20, cook: 65, wait: 60}
picture: stuffed red boat
steps:
- do: نقشّر الباذنجان خطوطًا ونحمّره في زيت الزيتون 12 دقيقة ونرفعه.
  add: [baby-eggplant 8, olive-oil 120 ml]
  timer: 12
  cue: يلين سطحه.
- do: نذبّل البصل والثوم في الزيت نفسه، ونضيف الطماطم والسكر والملح ونطبخها 20 دقيقة.
  add: [onion 3 (شرائح), garlic 6, tomato 3 (مقشرة ومفرومة), sugar 1 tsp, salt 1.25 tsp]
  timer: 20
  cue: يصير البصل طريًا حلوًا.
- do: نشق الباذنجان ونملؤه، ونرصّه في قدر مع الماء ونغطيه على نار هادئة 30 دقيقة.
  add: [water 0.75 cup]
  timer: 30
  skill: [stuff]
  cue: لا يبقى إلا الزيت.
- do: نتركه يبرد ساعة وننثر البقدونس.
  add: [parsley 0.25]
  wait: 60
