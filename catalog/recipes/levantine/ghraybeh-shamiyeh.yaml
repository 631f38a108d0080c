title: غريبة شامية
aliases: [غريبة أساور, غريبة بالفستق, Ghraybeh]
about: أساور بيضاء تذوب في الفم، تُقفل كل واحدة بحبة فستق.
course: sweet
labels: [eid]
serves: 10
minutes: {prep: 30, cook: 13, wait: 90}
equipment: [فرن, خفاقة]
picture: biscuits white ring
steps:
- do: نخفق السمن البارد مع السكر البودرة حتى يبيضّ وينتفش.
  add: [ghee 200 g or vegan-butter, powdered-sugar 120 g]
  skill: [cream-butter]
- do: نضيف الدقيق ونجمعه برفق، ونبرّد العجينة 30 دقيقة.
  add: [flour 330 g]
  wait: 30
- do: نفتل أصابع ونصل طرفي كل منها، ونضع حبة فستق على الوصلة.
  add: [pistachio 25 g optional]
  skill: [shape-dough]
- do: نخبزها في فرن مسخَّن إلى 160 درجة 13 دقيقة.
  timer: 13
  skill: [bake]
  cue: يجف سطحها وتبقى بيضاء.
- do: نتركها في الصينية ساعة دون لمس.
  wait: 60
