title: زلابية فلاحية
aliases: [زلابية باليانسون, زلابية الغطاس, Levantine Zalabia]
about: عجين باليانسون والسمسم يُقلى في موسم الزيت وليلة الغطاس.
course: sweet
serves: 8
minutes: {prep: 25, cook: 16, wait: 75}
picture: fried-sweet golden oval
steps:
- do: نعجن الدقيق والخميرة واليانسون والسمسم وحبة البركة والملح بالماء الدافئ عجينة طرية.
  add: [flour 400 g, yeast 2 tsp, anise 1 tbsp, sesame 2 tbsp optional, nigella 2 tsp, salt 0.5 tsp, water 270 ml]
  skill: [knead]
- do: نتركها تختمر 75 دقيقة.
  wait: 75
  skill: [proof]
- do: نمطّ قطعًا منها بيد مزيّتة، ونقليها في زيت حرارته 175 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتتحمر.
- do: نرشّها بالسكر وهي ساخنة.
  add: [sugar 5 tbsp]
