title: سفينشوني البيتزا الصقلية
aliases: [بيتزا صقلية سميكة, Sfincione]
about: بيتزا باليرمو الإسفنجية، يغطيها البصل وفتات الخبز بدل الموزاريلا.
course: main
serves: 6
minutes: {prep: 30, cook: 55, wait: 165}
equipment: [فرن, صينية كبيرة]
picture: pizza red square
steps:
- do: نعجن الدقيق والسميد والماء والخميرة والملح عجينة رخوة، ونخمّرها ساعتين.
  group: للعجين
  add: [flour 250 g, fine-semolina 250 g, water 380 ml, yeast 1.5 tsp, salt 1.5 tsp]
  wait: 120
  skill: [knead, proof]
- do: نذبّل البصل في زيت الزيتون، ونضيف الطماطم المصفاة والماء والملح، ونغطي القدر ونطهو على نار هادئة 25 دقيقة.
  group: للوجه
  add: [onion 400 g (شرائح), olive-oil 4 tbsp, passata 450 g, water 80 ml, salt 0.25 tsp]
  timer: 25
  skill: [reduce]
  cue: يطرى البصل وتثخن الصلصة.
- do: نمد العجين في صينية مدهونة بزيت الزيتون ونتركه 45 دقيقة.
  add: [olive-oil 2 tbsp]
  wait: 45
- do: نغرز فيه الأنشوجة والبروفولون، ونغطيه بالصلصة ثم البقسماط والأوريغانو.
  add: [anchovy 8 optional, provolone 150 g optional (مكعبات), breadcrumb 50 g, oregano 2 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 220 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يرتفع ويتحمر قاعه.
