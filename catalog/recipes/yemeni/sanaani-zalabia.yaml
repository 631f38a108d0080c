title: زلابية صنعانية
aliases: [زلابية يمنية, زلابيا, Sanaani Zalabia]
about: أقراص عريضة مقلية غير محلاة، تُشترى ساخنة من أسواق صنعاء القديمة.
course: breakfast
serves: 4
minutes: {prep: 20, cook: 15, wait: 90}
picture: flatbread golden disc
steps:
- do: نعجن الدقيق والخميرة والملح وحبة البركة بالماء عجينة رخوة.
  add: [flour 400 g, yeast 1.5 tsp, salt 1 tsp, nigella 1 tsp, water 290 ml]
  skill: [knead]
- do: نغطيها 90 دقيقة.
  wait: 90
  skill: [proof]
- do: نفرد قطعًا منها بيد مدهونة أقراصًا رقيقة، ونقليها في زيت غزير على 185 درجة 3 دقائق مع قلبها.
  add: [vegetable-oil]
  timer: 3
  skill: [deep-fry]
  cue: تنتفخ فقاعاتها وتصير ذهبية.
- do: نقدمها مع العسل.
  add: [honey 4 tbsp optional]
