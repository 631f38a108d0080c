title: خبز عروق
aliases: [خبز لحم عراقي, خبز عروگ, Khubz Uroog]
about: خبز عراقي يُعجن اللحم والبصل والخضرة في عجينه ولا يوضع فوقه.
course: bread
serves: 6
minutes: {prep: 30, cook: 30, wait: 60}
equipment: [فرن]
picture: flatbread brown
steps:
- do: نعجن الدقيق والخميرة والملح بالماء الدافئ.
  add: [flour 500 g, yeast 2 tsp, salt 2 tsp, water 300 ml]
  skill: [knead]
- do: نعجن فيها اللحم والبصل والبقدونس والبهارات والكركم.
  add: [minced-lamb 300 g, onion 2 (مفروم ومعصور), parsley 1, mixed-spice 2 tsp, turmeric 0.5 tsp]
- do: نغطيها 60 دقيقة، ونحمّي الفرن وفيه صينية على 250 درجة.
  wait: 60
  skill: [proof]
- do: نبسطها بيد مبللة أرغفة رقيقة على ورق زبدة، ونخبز كل دفعة على الصينية الحامية 10 دقائق.
  add: [baking-paper]
  timer: 10
  cue: يتحمر الرغيف ولا أثر للون الوردي في لحمه.
