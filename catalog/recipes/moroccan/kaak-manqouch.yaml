title: الكعك المنقوش باللوز
aliases: [كعيكعات, كعك النقاش المغربي, Moroccan Engraved Almond Rings]
about: أساور من عقدة اللوز في عجين رقيق، تُنقش بالملقاط لصواني أعراس تطوان والرباط.
course: sweet
serves: 12
minutes: {prep: 100, cook: 15, wait: 270}
equipment: [فرن, منقاش]
picture: biscuits cream ring
steps:
- do: نعجن دقيق اللوز بالسكر البودرة والزبدة وماء الزهر والمستكة، ونفتله حبالًا رفيعة.
  add: [almond-flour 400 g, powdered-sugar 180 g, butter 30 g or coconut-oil, orange-blossom-water 4 tbsp, mastic pinch]
- do: نعجن الدقيق والزبدة والملح والماء حتى ينعم، ونريحه 30 دقيقة.
  add: [flour 250 g, butter 50 g or vegetable-oil, salt pinch, water 115 ml]
  wait: 30
  skill: [knead]
- do: نفرده رقيقًا جدًا ونلفه على الحبال طبقة واحدة، ثم نصل طرفي كل حبل حلقة.
  skill: [roll-dough, seal-pastry]
- do: ننقش الحلقات بالمنقاش صفوفًا مائلة، ونتركها تجف 4 ساعات.
  wait: 240
  skill: [mould-pastry]
- do: نخزها بإبرة ونخبزها في فرن مسخَّن إلى 170 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يتلون النقش قليلًا.
