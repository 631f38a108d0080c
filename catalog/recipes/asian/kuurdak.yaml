title: كورداك
aliases: [قورداق, قلاية اللحم القرغيزية, Kuurdak]
about: أول ما يطبخه رعاة السهوب من الذبيحة، لحمها وكبدها في شحمها.
course: main
serves: 4
minutes: {prep: 15, cook: 58}
picture: saute brown
steps:
- do: نذيب اللية ونحمّر فيها لحم الغنم والبصل 15 دقيقة.
  add: [tail-fat 70 g (مكعبات), lamb 500 g (مكعبات صغيرة), onion 2 (شرائح)]
  timer: 15
  skill: [brown]
  cue: يجف ماء اللحم ويتحمر.
- do: نضيف البطاطس والملح والفلفل الأسود والماء، ونغطيه على نار هادئة 32 دقيقة.
  add: [potato 3 (مكعبات كبيرة), salt 1.5 tsp, black-pepper 0.5 tsp, water 200 ml]
  timer: 32
  skill: [stew]
  cue: يطرى اللحم والبطاطس.
- do: نضيف الكبدة ونقلّب دون غطاء 9 دقائق.
  add: [liver 220 g (مكعبات)]
  timer: 9
  cue: لا أثر للون الوردي في الكبدة.
