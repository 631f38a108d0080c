title: كباب بحريني
aliases: [كباب نخي, كباب الطحين, Bahraini Chickpea Kabab]
about: لا لحم فيه رغم اسمه، فهو لقم مقلية من دقيق النخي والخضار.
course: side
serves: 5
minutes: {prep: 15, cook: 15, wait: 30}
picture: fritters brown oval
steps:
- do: نخلط دقيق الحمص والبهارات والخميرة والملح مع البصل والطماطم والكزبرة الخضراء والفلفل الحار والماء.
  add: [chickpea-flour 250 g, gulf-spice 2 tsp, yeast 0.5 tsp, salt 1.25 tsp, onion 2 (مفروم), tomato 1 (مفرومة), cilantro 0.5, green-chili 1, water 150 ml]
  skill: [mix-batter]
- do: نترك الخليط 30 دقيقة.
  wait: 30
- do: نسقطه بالملعقة في زيت على 170 درجة، ونقليه 5 دقائق مع التقليب.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: يتحمر وينضج قلبه.
