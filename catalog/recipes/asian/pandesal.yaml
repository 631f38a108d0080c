title: خبز بانديسال
aliases: [خبز فلبيني, Pandesal]
about: معنى اسمه خبز الملح مع أنه حلو، ويُغمس في قهوة الصباح.
course: bread
serves: 8
minutes: {prep: 30, cook: 17, wait: 115}
equipment: [فرن]
picture: buns golden oval
steps:
- do: نعجن الدقيق والخميرة والسكر والملح والحليب الدافئ والبيض والزيت حتى تنعم العجينة.
  add: [flour 450 g, yeast 2 tsp, sugar 65 g, salt 1 tsp, milk 230 ml or water, egg 1, vegetable-oil 50 ml]
  skill: [knead]
- do: نخمّرها مغطاة 75 دقيقة.
  wait: 75
  skill: [proof]
- do: نلفها أسطوانتين نقطعهما قطعًا، وندحرجها في البقسماط ونتركها مغطاة في الصينية 40 دقيقة.
  add: [breadcrumb 45 g]
  wait: 40
  skill: [shape-dough]
- do: نخبزها في فرن محمّى على 185 درجة 17 دقيقة.
  timer: 17
  skill: [bake]
  cue: تصير ذهبية فاتحة.
