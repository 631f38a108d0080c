title: خبز الزرع
aliases: [خبز القمح المغربي, Moroccan Whole Wheat Bread]
about: رغيف أسمر من قمح يُغسل في البيت ويُطحن في رحى الحي بنخالته.
course: bread
serves: 6
minutes: {prep: 25, cook: 25, wait: 90}
equipment: [فرن]
picture: loaf brown disc
steps:
- do: نخلط دقيق القمح الكامل بالماء الدافئ، ونتركه 20 دقيقة.
  add: [whole-wheat-flour 500 g, water 380 ml]
  wait: 20
- do: نضيف الخميرة والملح واليانسون، ونعجن حتى يصير مرنًا.
  add: [yeast 2.5 tsp, salt 1.5 tsp, anise 1 tsp optional]
  skill: [knead]
- do: نبسطه قرصين على النخالة، ونخمّرهما مغطيين 70 دقيقة.
  add: [bran 3 tbsp]
  wait: 70
  skill: [proof]
- do: نثقب وجهيهما بالشوكة، ونخبزهما في فرن مسخَّن إلى 225 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يرنّ الرغيف أجوف عند نقره.
