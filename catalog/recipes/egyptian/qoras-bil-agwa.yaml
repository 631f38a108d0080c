title: قرص بالعجوة
aliases: [قرص العجوة, قرص طرية بالعجوة, قرص محشية عجوة, قرصة بالعجوة, قرص بالتمر, Egyptian Date-Filled Oras]
about: أقراص مخمّرة طرية في قلبها طبقة من العجوة، تُؤكل في مصر مع شاي الصباح.
course: bread
serves: 12
minutes: {prep: 35, cook: 18, wait: 100}
equipment: [فرن, صينية فرن كبيرة]
picture: buns golden disc
steps:
- do: نخلط الدقيق والسكر والخميرة والشمر واليانسون والملح، ثم نفركها بالسمن بأطراف الأصابع حتى تصير كالرمل المبلل.
  group: للعجين
  add: [flour 500 g, sugar 50 g, yeast 2 tsp (فورية), fennel-seed 1 tsp (مطحونة), anise 1 tsp (مطحون), salt 0.5 tsp, ghee 110 g or vegetable-oil 110 ml (بحرارة الغرفة)]
  skill: [rub-in]
- do: نصب الحليب بالتدريج ونعجن جيدًا.
  add: [milk 270 ml or water 240 ml (دافئ)]
  skill: [knead]
  cue: يصير العجين أملس لينًا لا يلتصق باليد.
- do: نغطي العجين ونتركه في مكان دافئ ساعة.
  wait: 60
  skill: [proof]
  cue: يتضاعف حجمه.
- do: ندعك العجوة بالسمن والقرفة حتى تلين، ونقسمها كرات بحجم الجوزة.
  group: للحشوة
  add: [date-paste 300 g, ghee 1 tbsp or vegetable-oil, cinnamon 0.5 tsp]
  skill: [shape-balls]
- do: نقسم العجين بعدد الكرات، ونبسط كل قطعة ونغلقها على كرة من العجوة، ثم نضغطها برفق قرصًا بسمك 1.5 سم.
  skill: [shape-dough]
- do: نصفّ الأقراص متباعدة على ورق زبدة في الصينية وموضع إغلاقها إلى أسفل، ونغطيها 30 دقيقة ريثما يسخن الفرن على 200 درجة.
  group: للخَبز
  add: [baking-paper]
  wait: 30
  cue: تنتفخ وتعود ببطء حين نلمسها.
- do: نثقب وجهها بالشوكة، وندهنه بالبيض ونرش السمسم.
  add: [egg 1 or milk 2 tbsp or water 2 tbsp, sesame 2 tbsp optional]
- do: نخبزها على الرف الأوسط على 200 درجة 18 دقيقة.
  timer: 18
  skill: [bake]
  cue: يصير وجهها وقاعها ذهبيين.
- do: نغطيها بفوطة نظيفة 10 دقائق قبل التقديم، لتبقى طرية وتفتر حشوتها.
  wait: 10
