title: مبرومة بالفستق الحلبي
aliases: [برمة, بورما, Mabroumeh, Burma]
about: حبل من خيوط الكنافة يُبرم مشدودًا حول الفستق الصحيح، وهو فخر حلوانيي حلب.
course: sweet
serves: 12
minutes: {prep: 60, cook: 50, wait: 360}
equipment: [فرن, صينية]
picture: layered-pastry brown spiral
steps:
- do: نخلط الفستق بالقطر وماء الزهر حتى يلتصق حبه.
  add: [pistachio 400 g, sugar-syrup 3 tbsp, orange-blossom-water 1 tbsp]
- do: نمدّ خصلات الكنافة الطويلة شريطًا، ونضع الفستق خطًا مائلًا عند طرفه.
  add: [kunafa 500 g (طازجة غير مقطعة)]
  skill: [stuff]
- do: نبرمها لولبيًا مع الشد حتى تصير حبلًا محكمًا، ونرصّ الحبال متلاصقة في الصينية.
  skill: [shape-dough]
- do: نغمرها بالسمن الذائب ونخبزها في فرن مسخَّن إلى 180 درجة 50 دقيقة، ونقلبها بحذر مرة.
  add: [ghee 400 g]
  timer: 50
  skill: [bake]
  cue: تصير بنية محمرة.
- do: نصفي السمن الساخن كله بحذر ونسقيها بالقطر، ونتركها 6 ساعات قبل تقطيعها.
  add: [sugar-syrup 2 cup]
  wait: 360
