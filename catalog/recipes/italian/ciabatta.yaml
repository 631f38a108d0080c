title: خبز الشاباتا
aliases: [تشاباتا, خبز شيباتا, Ciabatta]
about: خبز واسع الثقوب ابتُكر في فينيتو سنة 1982، ومعنى اسمه الخف.
course: bread
serves: 8
minutes: {prep: 35, cook: 25, wait: 915}
equipment: [فرن]
picture: loaf golden oval
steps:
- do: نخلط الدقيق والماء والخميرة، ونغطي الخليط في حرارة الغرفة 12 ساعة.
  group: للبادئ
  add: [bread-flour 200 g, water 200 ml, yeast 0.25 tsp]
  wait: 720
- do: نضيف الدقيق والماء والخميرة والملح، ونضرب العجينة الرخوة حتى تمط.
  group: للعجين
  add: [bread-flour 300 g, water 190 ml, yeast 0.5 tsp, salt 2 tsp]
  skill: [knead]
- do: نخمّرها في علبة مدهونة بزيت الزيتون 150 دقيقة، ونطويها على نفسها ثلاث مرات متباعدة خلالها.
  add: [olive-oil 1 tbsp]
  wait: 150
  skill: [proof]
- do: نقلبها على السميد ونقطعها مستطيلات دون أن نفرغ هواءها، ونتركها 45 دقيقة.
  add: [fine-semolina 50 g]
  wait: 45
  skill: [shape-dough]
- do: نخبزها على صينية ساخنة في فرن مسخّن مسبقًا على 240 درجة 23 دقيقة، وفي أسفل الفرن وعاء معدني فيه ماء ساخن.
  timer: 23
  skill: [bake]
  cue: تتحمر وترن جوفاء عند النقر.
