title: برام حمام بالأرز
aliases: [طاجن حمام معمر, Egyptian Pigeon and Rice Biram]
about: حمام يُدفن في أرز بالحليب والمرق ويُخبز في الفخار، من صباحية العروس في الدلتا.
course: main
serves: 4
minutes: {prep: 20, cook: 90}
equipment: [فرن, برام]
picture: tagine golden
steps:
- do: نحمّر الحمام مع البصل في السمن 8 دقائق.
  add: [pigeon 3 (أنصاف), onion 1 (مبشور), ghee 3 tbsp or vegetable-oil]
  timer: 8
  skill: [brown]
  cue: يصفرّ الجلد.
- do: نضيف الماء والهيل والملح والفلفل الأسود، ونغطيه على نار هادئة 25 دقيقة.
  add: [water 2 cup, cardamom 3, salt 2.5 tsp, black-pepper 1 tsp]
  timer: 25
  skill: [simmer]
  cue: يبدأ يلين.
- do: نضع الأرز المغسول في البرام وندفن فيه الحمام، ونصب مرقه والحليب ونوزع القشطة.
  add: [short-grain-rice 2 cup, milk 2.5 cup or chicken-stock 2 cup, qishta 4 tbsp optional]
- do: نخبزه في فرن مسخّن مسبقًا على 190 درجة 55 دقيقة.
  timer: 55
  skill: [bake]
  cue: يتحمر الوجه والحمام ينفصل عن العظم.
