title: كمثرى صينية بسكر النبات
aliases: [إجاص على البخار, Chinese Steamed Pears]
about: حلوى دافئة تؤكل في الصين في أيام الخريف الجافة.
course: sweet
serves: 2
minutes: {prep: 10, cook: 40}
equipment: [قدر بخار]
picture: fruit golden
steps:
- do: نقطع رأس الكمثرى غطاءً، وننزع بذورها بملعقة صغيرة.
  add: [pear 2 (كبيرة)]
- do: نضع في مكان البذور سكر النبات وتوت الغوجي والماء، ونعيد الغطاء.
  add: [rock-sugar 25 g, goji-berry 2 tsp, water 2 tbsp]
- do: نبخّرها في زبدية 40 دقيقة ونقدمها بشرابها.
  timer: 40
  skill: [steam]
  cue: تدخلها الملعقة بسهولة.
