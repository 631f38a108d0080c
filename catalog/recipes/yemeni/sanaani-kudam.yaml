title: كدم
aliases: [كدمة, خبز الكدم, Kudam]
about: أرغفة صغيرة حامضة من خليط حبوب، بدأت جراية للجند في العهد العثماني.
course: bread
serves: 6
minutes: {prep: 25, cook: 22, wait: 600}
equipment: [فرن]
picture: buns brown dome
steps:
- do: نعجن أنواع الدقيق مع الخميرة والملح والماء عجينة لزجة.
  add: [whole-wheat-flour 300 g, sorghum-flour 80 g, barley-flour 60 g, cornmeal 40 g, lentil-flour 20 g, yeast 0.5 tsp, salt 1.5 tsp, water 370 ml]
  skill: [knead]
- do: نغطيها 9 ساعات في مكان معتدل حتى تحمض رائحتها.
  wait: 540
  skill: [ferment]
- do: نكوّرها بحجم القبضة ونعفرها بالنخالة، ونتركها في صينية ساعة.
  add: [bran 3 tbsp]
  wait: 60
  skill: [proof]
- do: نخبزها في فرن مسخّن مسبقًا على 230 درجة 22 دقيقة.
  timer: 22
  skill: [bake]
  cue: تتشقق ويرن أسفلها عند النقر.
