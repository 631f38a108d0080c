title: خبز الدار المغربي
aliases: [خبز مغربي, كسرة مغربية, Moroccan Khobz]
about: رغيف مستدير كثير القشرة، يقوم مقام الملعقة مع كل طاجين.
course: bread
labels: [classic]
serves: 6
minutes: {prep: 25, cook: 22, wait: 75}
equipment: [فرن]
picture: loaf golden disc
steps:
- do: نعجن الدقيق والسميد والخميرة والملح والماء الدافئ حتى يصير العجين أملس مرنًا.
  add: [flour 300 g, fine-semolina 200 g, yeast 2 tsp, salt 1.5 tsp, water 330 ml]
  skill: [knead]
- do: نقسمه كرتين ونريحهما 15 دقيقة.
  wait: 15
- do: نبسطهما على السميد قرصين بسماكة إصبع، ونغطيهما ساعة.
  add: [semolina 2 tbsp]
  wait: 60
  skill: [proof]
- do: نثقب وجهيهما بالشوكة، ونخبزهما في فرن مسخَّن إلى 230 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: يذهّب الرغيف ويرنّ أجوف عند نقر أسفله.
