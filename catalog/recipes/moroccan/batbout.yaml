title: البطبوط
aliases: [المخمار, بطبوط مغربي, خبز الطاسة, خبز المقلاة, مخامر, Batbout]
about: خبز مقلاة طري ينتفخ فيصير له جيب، يؤكل بالزبدة والعسل أو يُحشى.
course: bread
labels: [classic]
serves: 6
minutes: {prep: 30, cook: 20, wait: 50}
picture: flatbread cream disc
steps:
- do: نعجن الدقيق والسميد والخميرة والسكر والملح والماء الدافئ عجينًا طريًا أملس.
  add: [flour 250 g, fine-semolina 250 g, yeast 2 tsp, sugar 1 tsp, salt 1.25 tsp, water 320 ml]
  skill: [knead]
- do: نفرده بسماكة نصف سنتيمتر ونقطعه أقراصًا، ونخمّرها تحت منديل 50 دقيقة.
  wait: 50
  skill: [roll-dough, proof]
- do: نخبزها في مقلاة جافة على نار متوسطة 5 دقائق لكل دفعة، ونقلبها مبكرًا ومرارًا.
  timer: 5
  skill: [griddle]
  cue: تنتفخ وتظهر عليها بقع ذهبية.
