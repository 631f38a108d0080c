title: فوكاتشا ريكو بالجبن
aliases: [فطيرة الجبن الرقيقة الإيطالية, Focaccia di Recco]
about: غشاءان من عجين بلا خميرة بينهما جبن طري، من بلدة ريكو قرب جنوة.
course: bread
serves: 4
minutes: {prep: 35, cook: 10, wait: 60}
equipment: [فرن, صينية 36 سم]
picture: flatbread golden
steps:
- do: نعجن الدقيق والماء وزيت الزيتون والملح حتى تنعم العجينة تمامًا، ونقسمها نصفين ونغطيها ساعة.
  add: [bread-flour 250 g, water 140 ml, olive-oil 2 tbsp, salt 0.75 tsp]
  wait: 60
  skill: [knead]
- do: نفرد النصف الأول ثم نمطه على ظاهر اليدين حتى يشفّ، ونبسطه في صينية مدهونة بزيت الزيتون، ونوزع عليه الجبن كتلًا.
  add: [brie 350 g or cream-cheese (بلا قشرة بدل الستراكينو), olive-oil 1 tbsp]
  skill: [stretch-dough]
- do: نمط الثاني أرق ونغطي به ونلصق الحواف، ونمزق فيه ثقوبًا صغيرة وندهنه بزيت الزيتون.
  add: [olive-oil 2 tbsp]
- do: نخبزها في فرن مسخّن مسبقًا على 260 درجة 9 دقائق.
  timer: 9
  skill: [bake]
  cue: تتبقع ويغلي الجبن من الثقوب.
