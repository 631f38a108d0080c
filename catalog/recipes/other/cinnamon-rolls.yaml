title: سينابون
aliases: [لفائف القرفة, سينامون رول, Cinnamon Rolls]
about: لفائف طرية بالقرفة والسكر البني، تُدهن دافئة بصلصة الجبن.
course: sweet
labels: [classic, kids]
serves: 12
minutes: {prep: 40, cook: 23, wait: 110}
equipment: [فرن, شوبك]
picture: buns golden spiral
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالحليب الدافئ والبيض والزبدة، ونغطيها 75 دقيقة.
  add: [flour 520 g, yeast 2.25 tsp, sugar 70 g, salt 0.75 tsp, milk 220 ml, egg 2, butter 70 g]
  wait: 75
  skill: [knead, proof]
- do: نفردها مستطيلًا بسمك نصف سنتيمتر، وندهنها بالزبدة وننثر السكر البني والقرفة.
  add: [butter 70 g (لينة), brown-sugar 170 g, cinnamon 2 tbsp]
  skill: [roll-dough]
- do: نلفها ونقطعها بعرض 4 سم، ونرصّها في صينية ونتركها 35 دقيقة.
  wait: 35
- do: نخبزها في فرن مسخّن على 180 درجة 23 دقيقة.
  timer: 23
  cue: تصير ذهبية فاتحة وينضج وسطها.
- do: نخفق الجبن والسكر البودرة والحليب وندهنها به.
  add: [cream-cheese 120 g, powdered-sugar 110 g, milk 2 tbsp]
