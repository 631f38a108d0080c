title: قرص الجمر
aliases: [جمرية, قرص الملة, خبز الجمر, Bedouin Ember Bread]
about: خبز البادية، يُدفن عجينه في الرماد الحار ثم يُنفض ويُفت بالسمن.
course: bread
serves: 4
minutes: {prep: 15, cook: 60, wait: 20}
equipment: [موقد حطب]
picture: loaf brown disc
steps:
- do: نشعل الحطب في الهواء الطلق على رمل نظيف ونتركه 35 دقيقة.
  timer: 35
  cue: يصير جمرًا ورمادًا.
- do: نعجن الدقيق والملح والماء عجينة قاسية، ونريحها 20 دقيقة.
  add: [whole-wheat-flour 500 g, salt 1.25 tsp, water 300 ml]
  wait: 20
  skill: [knead]
- do: نفردها قرصًا بسمك الإصبع، وندفنه تحت الرماد والجمر 12 دقيقة لكل وجه.
  timer: 12
  skill: [bake]
  cue: يرن عند النقر.
- do: ننفضه ونكشط ما احترق، ونكسره ونصب عليه السمن.
  add: [ghee 3 tbsp or olive-oil]
