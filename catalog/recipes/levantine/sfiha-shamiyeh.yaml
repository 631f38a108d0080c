title: صفيحة شامية بدبس الرمان
aliases: [صفيحة باللبن والطحينة, Sfiha Shamiyeh]
about: أقراص دمشقية بحجم الكف، لحمها داكن حامض بدبس الرمان.
course: main
labels: [classic]
serves: 6
minutes: {prep: 40, cook: 24, wait: 60}
equipment: [فرن, شوبك]
picture: topped-bread brown disc
steps:
- do: نعجن الدقيق والخميرة والسكر والملح بالماء والزيت، ونتركها تختمر ساعة.
  group: للعجين
  add: [flour 500 g, yeast 2 tsp, sugar 2 tsp, salt 1.25 tsp, water 290 ml, vegetable-oil 3 tbsp]
  wait: 60
  skill: [knead, proof]
- do: نخلط اللحم بالبصل ودبس الرمان والزبادي والطحينة والبهارات والملح.
  group: للوجه
  add: [minced-lamb 500 g, onion 2 (مفروم ومعصور), pomegranate-molasses 3 tbsp, yogurt 3 tbsp optional, tahini 2 tbsp optional, allspice 1 tsp, salt 1.25 tsp]
- do: نرقّ العجينة أقراصًا صغيرة، ونضغط عليها الخليط وننثر الصنوبر.
  add: [pine-nut 30 g optional]
  skill: [roll-dough]
- do: نخبزها على دفعتين في فرن مسخَّن إلى 240 درجة 12 دقيقة.
  timer: 12
  skill: [bake]
  cue: يتحمر أسفلها ولا أثر للون الوردي.
