title: المحراش
aliases: [خبز الشعير المغربي, Mahrach Barley Bread]
about: خبز شعير قروي مشقق الوجه، يُغلَّف بالدشيشة ويؤكل مع البيصارة.
course: bread
serves: 6
minutes: {prep: 20, cook: 28, wait: 60}
equipment: [فرن]
picture: loaf brown disc
steps:
- do: نعجن دقيق الشعير والدقيق والخميرة والملح وزيت الزيتون والماء الدافئ عجينًا طريًا.
  add: [barley-flour 300 g, flour 200 g, yeast 2.5 tsp, salt 1.5 tsp, olive-oil 1 tbsp, water 370 ml]
  skill: [knead]
- do: نقسمه قرصين ونغلفهما بالشعير المجروش، ونتركهما ساعة حتى يتشقق وجههما.
  add: [barley-grit 50 g (ناعم)]
  wait: 60
  skill: [proof]
- do: نخبزهما في فرن مسخَّن إلى 220 درجة 28 دقيقة.
  timer: 28
  skill: [bake]
  cue: تقسو القشرة ويرنّ الرغيف عند نقره.
