title: خرشوف محشي بالبشاميل
aliases: [خرشوف باللحمة المفرومة, Egyptian Stuffed Artichokes]
about: قلوب خرشوف كفر الدوار تُملأ لحمًا معصّجًا وتُتوّج بالبشاميل.
course: main
serves: 4
minutes: {prep: 30, cook: 55}
equipment: [فرن, صينية]
picture: stuffed cream disc
steps:
- do: نسلق قلوب الخرشوف في ماء مع عصير الليمون والملح 12 دقيقة.
  add: [artichoke 8 (قلوب منظفة), lemon-juice 2 tbsp, salt 1 tsp]
  timer: 12
  skill: [boil]
  cue: تلين وتبقى متماسكة.
- do: نعصّج اللحم مع البصل في الزيت والملح والبهارات 12 دقيقة.
  add: [minced-beef 300 g, onion 1 (مفروم), vegetable-oil 1 tbsp, salt 0.5 tsp, mixed-spice 1 tsp]
  timer: 12
  cue: لا أثر للون الوردي.
- do: نقلّب الدقيق في الزبدة، ونضيف الحليب والملح مع الخفق 6 دقائق.
  add: [flour 3 tbsp or gluten-free-flour or rice-flour, butter 35 g or olive-oil, milk 1.5 cup or soy-milk, salt 0.25 tsp]
  timer: 6
  skill: [roux]
  cue: يصير ثقيلًا.
- do: نملأ الخرشوف باللحم ونغطيه بالبشاميل، ونصب المرق حوله في الصينية.
  add: [meat-stock 1 cup]
  skill: [stuff]
- do: نخبزه في فرن مسخّن مسبقًا على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: يتحمر الوجه.
