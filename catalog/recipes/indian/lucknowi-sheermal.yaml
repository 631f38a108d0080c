title: شيرمال لكناو
aliases: [شيرمال, خبز الزعفران الهندي, Sheermal]
about: خبز برتقالي خفيف الحلاوة، يُعجن بالحليب والسمن ويؤكل مع الكباب.
course: bread
serves: 6
minutes: {prep: 30, cook: 20, wait: 120}
equipment: [فرن, نشابة]
picture: flatbread orange disc
steps:
- do: ننقع الزعفران في الحليب الساخن ونتركه جانبًا للدهن.
  add: [saffron pinch, milk 3 tbsp]
  skill: [infuse]
  cue: يصير الحليب برتقاليًا.
- do: نعجن الدقيق والسكر والملح والهيل بالحليب الدافئ، ثم ندخل السمن شيئًا فشيئًا، ونغطي العجين ساعتين.
  add: [flour 400 g, sugar 2 tbsp, salt 1 tsp, ground-cardamom 0.5 tsp, milk 220 ml, ghee 100 g]
  wait: 120
  skill: [knead]
- do: نفرده أقراصًا بسمك نصف سنتيمتر ونثقبها كلها بالشوكة.
  skill: [roll-dough]
- do: نحمّي الفرن وفيه صينية على 240 درجة، ونخبزها عليها 9 دقائق لكل دفعة، وندهنها بحليب الزعفران في منتصف الخبز وبعده.
  timer: 9
  skill: [bake]
  cue: يصير وجهها برتقاليًا منقّطًا.
