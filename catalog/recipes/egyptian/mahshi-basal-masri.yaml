title: محشي بصل مصري
aliases: [طاجن محشي بصل, Egyptian Stuffed Onions]
about: طبقات البصل تُلف على خلطة الأرز وتُحمّر في الفرن فتحلو.
course: main
serves: 4
minutes: {prep: 45, cook: 75}
equipment: [فرن, طاجن]
picture: stuffed golden oval
steps:
- do: نشق كل بصلة من جانب إلى قلبها، ونسلقها 12 دقيقة ثم نفصل طبقاتها.
  add: [onion 6 (كبير)]
  timer: 12
  skill: [boil]
  cue: تلين الطبقات وتتباعد.
- do: نفرم قلوب البصل ونخلطها بالأرز والطماطم والبقدونس والشبت والزيت والملح والكمون.
  add: [short-grain-rice 1.5 cup, passata 1 cup, parsley 0.5, dill 0.5, vegetable-oil 3 tbsp, salt 1.5 tsp, cumin 1 tsp]
- do: نلف كل طبقة على قليل من الخلطة، ونرصّها في الطاجن وفتحتها إلى أسفل.
  skill: [stuff]
- do: نصب المرق الساخن والسمن، ونغطيه ونخبزه في فرن مسخّن مسبقًا على 190 درجة 45 دقيقة.
  add: [meat-stock 2 cup or water, ghee 1 tbsp or vegetable-oil]
  timer: 45
  skill: [bake]
  cue: ينضج الأرز.
- do: نكشفه ونتركه في الفرن 15 دقيقة.
  timer: 15
  cue: يصير الوجه عسليًا.
